import type { Mailer, MailMessage } from '../src/mail/mailer';

export class RecordingMailer implements Mailer {
  readonly messages: MailMessage[] = [];
  /** While set, every send rejects with this error. */
  failure: Error | null = null;

  async sendMail(message: MailMessage) {
    if (this.failure) throw this.failure;
    this.messages.push(message);
  }

  listMessagesTo(email: string) {
    return this.messages.filter(({ to }) => to === email);
  }

  close() {}
}

export function extractCode(mailText: string | undefined): string {
  const codes = mailText?.match(/\b\d{6}\b/g) ?? [];
  if (codes.length !== 1) throw new Error(`Expected one six-digit code, found ${codes.length}`);
  return codes[0]!;
}
