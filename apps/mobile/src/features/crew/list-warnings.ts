import type { CrewWarning } from '@centrespot/domain/eligibility/types';
import { hasErrorCode } from '@/shared/api/errors';

/** Returns the warnings for which a request was refused, and none for any other error. */
export function listWarnings(error: Error | null): CrewWarning[] {
  return hasErrorCode(error, 'clash', 'ineligible') ? (error.body.warnings ?? []) : [];
}
