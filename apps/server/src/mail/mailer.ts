export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  /** Resolves once the relay has accepted the message. */
  sendMail(message: MailMessage): Promise<void>;
  /** Also rejects the sends in progress. It may be called more than once. */
  close(): void;
}

/** The relay refused this recipient or message permanently. Any other error is retryable. */
export class MailRefusedError extends Error {}
