import type { Timestamp } from '../common/time';
import type { Receipt, StaffAssignment } from './types';

export interface ReceiptStep {
  name: 'sent' | 'mailed' | 'delivered' | 'opened' | 'answered';
  /** Null until the step has happened. */
  occurredAt: Timestamp | null;
}

export function listReceiptSteps({
  receipt,
  openedAt,
  respondedAt,
}: StaffAssignment): ReceiptStep[] {
  return [
    { name: 'sent', occurredAt: receipt.sentAt },
    { name: 'mailed', occurredAt: receipt.mailedAt },
    { name: 'delivered', occurredAt: receipt.deliveredAt },
    { name: 'opened', occurredAt: openedAt },
    { name: 'answered', occurredAt: respondedAt },
  ];
}

export function getMailFault({ mailStatus, mailError }: Receipt): 'refused' | 'delayed' | null {
  if (mailStatus === 'failed') return 'refused';
  return mailStatus === 'queued' && mailError !== null ? 'delayed' : null;
}
