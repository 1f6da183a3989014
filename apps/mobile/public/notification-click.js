// Runs in the service worker: a click opens the notification's route in a window of the app.

async function openRoute(path) {
  const [client] = await self.clients.matchAll({ type: 'window' });
  if (!client) return self.clients.openWindow(self.registration.scope + path.slice(1));
  client.postMessage({ type: 'opened', path });
  return client.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openRoute(event.notification.data.path));
});
