import type { CatalogKind } from '@centrespot/domain/catalog/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PressableCard } from '@/shared/components/cards/PressableCard';
import { useHasLargeText } from '@/shared/components/layout/useHasLargeText';
import { Box } from '@/shared/components/ui/Box';
import { Icon } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { InitialsDisc } from '@/shared/components/ui/InitialsDisc';
import { Pill } from '@/shared/components/ui/Pill';
import { Text } from '@/shared/components/ui/Text';
import { ROLE_TONES } from '@/shared/styles/theme';
import { CATALOG_ICONS } from '../catalog-kinds';
import type { CatalogEntry } from '../hooks/useCatalogEntries';

function EntryPills({ entry }: { entry: CatalogEntry }): ReactNode {
  const { t } = useTranslation();
  const { archived, isUnlocated, requirements } = entry;
  if (!archived && !isUnlocated && !requirements) return null;
  return (
    <Box className="mt-2 flex-row flex-wrap gap-1.5">
      {archived && <Pill label={t('catalog.archived')} tone="grey" icon="archive-outline" />}
      {isUnlocated && (
        <Pill label={t('catalog.stadiums.noLocation')} tone="yellow" icon="warning-outline" />
      )}
      {requirements?.map(({ role, minimumCategory }) => {
        const abbreviation = t(`common.roleAbbreviations.${role}`);
        const label = minimumCategory
          ? t('catalog.competitions.roleAndCategory', {
              role: abbreviation,
              category: t(`common.categories.${minimumCategory}`),
            })
          : abbreviation;
        return <Pill key={role} label={label} tone={ROLE_TONES[role]} />;
      })}
    </Box>
  );
}

export function CatalogRow({ kind, entry }: { kind: CatalogKind; entry: CatalogEntry }): ReactNode {
  const hasLargeText = useHasLargeText();
  const tone = entry.archived ? 'grey' : 'lime';
  return (
    <PressableCard
      onPress={() => router.setParams({ kind, edit: entry.id })}
      className="flex-row items-center gap-3 rounded-xl bg-card p-3.5"
    >
      {!hasLargeText &&
        (kind === 'teams' ? (
          <InitialsDisc name={entry.name} tone={tone} />
        ) : (
          <IconTile icon={CATALOG_ICONS[kind]} tone={tone} size={44} />
        ))}
      <Box className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {entry.name}
        </Text>
        <Text size="secondary" tone="grey" numberOfLines={2}>
          {entry.description}
        </Text>
        <EntryPills entry={entry} />
      </Box>
      <Icon name="chevron-forward" size={18} />
    </PressableCard>
  );
}
