import type { Href } from 'expo-router';
import { CATALOG_ICONS } from '@/features/catalog/catalog-kinds';
import type { IconName } from '@/shared/components/ui/Icon';

/** Each step needs the records of those before it. */
export const SETUP_STEPS = ['stadiums', 'teams', 'competitions', 'referees', 'matches'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const SETUP_STEP_LINKS: Record<
  SetupStep,
  { icon: IconName; formHref: Href; importHref?: Href }
> = {
  stadiums: {
    icon: CATALOG_ICONS.stadiums,
    formHref: '/catalog?kind=stadiums&edit=new',
    importHref: '/import?kind=stadiums',
  },
  teams: {
    icon: CATALOG_ICONS.teams,
    formHref: '/catalog?kind=teams&edit=new',
    importHref: '/import?kind=teams',
  },
  competitions: {
    icon: CATALOG_ICONS.competitions,
    formHref: '/catalog?kind=competitions&edit=new',
  },
  referees: {
    icon: 'people-outline',
    formHref: '/referees/new',
    importHref: '/import?kind=referees',
  },
  matches: {
    icon: 'football-outline',
    formHref: '/matches/new',
    importHref: '/import?kind=fixtures',
  },
};
