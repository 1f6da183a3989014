import { noop } from 'es-toolkit/function';

/** Registers the service worker, which serves the app offline and installs new releases. */
export function startBackgroundWork(): void {
  if (!window.isSecureContext) return;
  const { serviceWorker } = navigator;
  const isFirstInstall = serviceWorker.controller === null;

  serviceWorker.addEventListener('controllerchange', () => {
    // A page that is in use may hold unsaved input. It gets the release at its next load.
    if (!isFirstInstall && !navigator.userActivation.hasBeenActive) window.location.reload();
  });
  document.addEventListener('visibilitychange', () => {
    // The check fails while offline and is repeated at the next change.
    serviceWorker.ready.then((registration) => registration.update()).catch(noop);
  });
  void serviceWorker.register('/app/service-worker.js');
}
