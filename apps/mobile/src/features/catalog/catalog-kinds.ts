import type { CatalogKind } from '@centrespot/domain/catalog/types';
import type { IconName } from '@/shared/components/ui/Icon';

export const CATALOG_KINDS: readonly CatalogKind[] = ['stadiums', 'teams', 'competitions'];

export const CATALOG_ICONS: Record<CatalogKind, IconName> = {
  stadiums: 'location-outline',
  teams: 'shirt-outline',
  competitions: 'trophy-outline',
};
