import { toStaffAssignment } from '../src/assignments/staff-view';
import type { StaffAssignment } from '../src/assignments/types';
import { buildTestAssignmentRecord, buildTestUser, NOW } from './builders';

/** Robin Marsh's pending offer of the main role, as staff read it. */
export function buildTestStaffAssignment(fields: Partial<StaffAssignment> = {}): StaffAssignment {
  return { ...toStaffAssignment(buildTestAssignmentRecord(), buildTestUser(), [], NOW), ...fields };
}
