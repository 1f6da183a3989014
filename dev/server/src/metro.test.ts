import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { assertAppPortFree } from './metro';
import { readDevOptions } from './options';

test('an app port in use is refused with the name of its option', async () => {
  const server = createServer();
  await once(server.listen(0, 'localhost'), 'listening');
  onTestFinished(() => void server.close());
  const { port } = server.address() as AddressInfo;

  const check = assertAppPortFree(readDevOptions([`--app-port=${port}`], {}));

  await expect(check).rejects.toThrow(`--app-port ${port}`);
});
