import { Semaphore } from 'es-toolkit/promise';
import type { FastifyReply } from 'fastify';
import { runWorker } from '../../../workers/run-worker';
import type { FileContent } from './write-file.worker';

const CONTENT_TYPES: Record<FileContent['format'], string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
};
const MAX_CONCURRENT_WRITERS = 2;

const writerSlots = new Semaphore(MAX_CONCURRENT_WRITERS);

/** Sets the download headers and returns the body. `baseName` must hold no user's text. */
export async function attachFile(
  reply: FastifyReply,
  baseName: string,
  content: FileContent,
): Promise<Buffer> {
  await writerSlots.acquire();
  const workerUrl = new URL('./write-file.worker', import.meta.url);
  const bytes = await runWorker<Uint8Array>(workerUrl, content).finally(() =>
    writerSlots.release(),
  );
  reply.type(CONTENT_TYPES[content.format]);
  reply.header('Content-Disposition', `attachment; filename="${baseName}.${content.format}"`);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}
