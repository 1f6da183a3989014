import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export const NEXT_RELEASE_SELECTOR = 'meta[name="next-release"]';

/** Changes the page and its precache revision, as a new build does. */
function toNextRelease(path: string, content: Buffer) {
  if (path === '/app/service-worker.js') {
    return content.toString().replace('"index.html",revision:"', '$&next-');
  }
  if (path.startsWith('/app/index.html')) {
    return content.toString().replace('<head>', '$&<meta name="next-release">');
  }
  return content;
}

/** Relays GET requests to `serverUrl`, so that a test can publish a release without a build. */
export async function startReleaseProxy(serverUrl: string) {
  let isPublished = false;
  const server = createServer(async ({ url: path = '/' }, response) => {
    const upstream = await fetch(serverUrl + path);
    const content = Buffer.from(await upstream.arrayBuffer());
    response.writeHead(upstream.status, { 'content-type': upstream.headers.get('content-type')! });
    response.end(isPublished ? toNextRelease(path, content) : content);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    publishRelease() {
      isPublished = true;
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
