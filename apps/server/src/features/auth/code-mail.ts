import type { Services } from '../../services';
import { generateCode, hashCode } from './code-hash';

/** Generates the code of the next due record, stores its hash, and mails it. */
export async function sendDueCodeMail({ store, clock, mailer }: Services): Promise<boolean> {
  const code = generateCode();
  const record = await store.runTransaction(async ({ codes }) => {
    const [dueRecord] = await codes.lockDueMail(clock.getNow(), 1);
    if (dueRecord)
      await codes.save([{ ...dueRecord, codeHash: await hashCode(code), mailDueAt: null }]);
    return dueRecord;
  });
  if (!record) return false;
  await mailer.sendMail({
    to: record.email,
    subject: 'Your Centrespot code',
    text: `Your code is ${code}`,
  });
  return true;
}
