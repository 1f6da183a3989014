export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  /** Resolves once the relay has accepted the message. */
  sendMail(message: MailMessage): Promise<void>;
  close(): void;
}
