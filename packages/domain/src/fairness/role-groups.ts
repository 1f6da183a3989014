import type { CrewRole } from '../assignments/types';

/** Load, history and statistics count the two assistant roles as one. */
export const ROLE_GROUPS = ['main', 'assistant', 'fourth'] as const;
export type RoleGroup = (typeof ROLE_GROUPS)[number];

/** A number of matches per role group. */
export type Load = Record<RoleGroup, number>;

export function getRoleGroup(role: CrewRole): RoleGroup {
  return role === 'assistant1' || role === 'assistant2' ? 'assistant' : role;
}

export function createEmptyLoad(): Load {
  return { main: 0, assistant: 0, fourth: 0 };
}

export function sumLoad({ main, assistant, fourth }: Load): number {
  return main + assistant + fourth;
}
