import type { StreamEvent } from '@centrespot/domain/notifications/types';
import type { FastifyReply } from 'fastify';
import type { Caller } from '../../store/sessions';

/** A client that lets more than this queue up is disconnected. It catches up when it reconnects. */
const MAX_BUFFERED_BYTES = 64 * 1024;

export interface EventStream {
  userId: string;
  sessionId: string;
  isStaff: boolean;
  /** The `sequence` of the last notification that this stream has sent or skipped. */
  sequence: number;
  sendEvent(event: StreamEvent): void;
  close(): void;
  onClose(listener: () => void): void;
}

export function createEventStream(
  reply: FastifyReply,
  caller: Caller,
  sequence: number,
): EventStream {
  reply.sse.keepAlive();
  // Each buffered event adds a `drain` listener. `MAX_BUFFERED_BYTES` bounds their number.
  reply.raw.setMaxListeners(0);
  const stream: EventStream = {
    userId: caller.user.id,
    sessionId: caller.session.id,
    isStaff: caller.user.role !== 'referee',
    sequence,
    sendEvent(event) {
      if (reply.raw.destroyed || reply.raw.writableLength > MAX_BUFFERED_BYTES) {
        stream.close();
        return;
      }
      const message = { id: String(stream.sequence), event: event.type, data: event };
      reply.sse.send(message).catch(() => stream.close());
    },
    close() {
      const isBlocked = reply.raw.writableNeedDrain;
      reply.sse.close();
      // Ending the response would wait for a client that does not read.
      if (isBlocked) reply.raw.destroy();
    },
    onClose: (listener) => reply.sse.onClose(listener),
  };
  return stream;
}
