import type { CatalogKind } from '@centrespot/domain/catalog/types';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { NextStepBar } from '@/features/setup/components/NextStepBar';
import { useNextSetupStep } from '@/features/setup/hooks/useNextSetupStep';
import { HomeHeader } from '@/shared/components/layout/HomeHeader';
import { Prerendered } from '@/shared/components/layout/Prerendered';
import { Screen } from '@/shared/components/layout/Screen';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Text } from '@/shared/components/ui/Text';
import { UnderlineTabs } from '@/shared/components/ui/UnderlineTabs';
import { CATALOG_KINDS } from '../catalog-kinds';
import { useCatalog } from '../hooks/useCatalog';
import { CatalogFormSheet } from './CatalogFormSheet';
import { CatalogList } from './CatalogList';

const THREE_COLUMNS_MIN_WIDTH = 1200;

function AddButton({ kind }: { kind: CatalogKind }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="add-circle-outline"
      tone="lime"
      label={t(`catalog.${kind}.add`)}
      onPress={() => router.setParams({ kind, edit: 'new' })}
    />
  );
}

function CatalogColumns(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 flex-row">
      {CATALOG_KINDS.map((kind, index) => (
        <View key={kind} className={`flex-1 ${index > 0 ? 'border-l border-raised' : ''}`}>
          <View className="-mb-2 flex-row items-center justify-between pl-4 pr-2 pt-2">
            <Text role="heading" aria-level={2} size="section" weight="semibold">
              {t(`catalog.${kind}.tab`)}
            </Text>
            <AddButton kind={kind} />
          </View>
          <CatalogList kind={kind} />
        </View>
      ))}
    </View>
  );
}

function CatalogTabs({ selectedKind }: { selectedKind: CatalogKind }): ReactNode {
  const { t } = useTranslation();

  function selectKind(kind: CatalogKind): void {
    // The search field of a hidden list would keep the focus.
    Keyboard.dismiss();
    router.setParams({ kind });
  }

  return (
    <>
      <UnderlineTabs
        tabs={CATALOG_KINDS.map((value) => ({ value, label: t(`catalog.${value}.tab`) }))}
        value={selectedKind}
        onChange={selectKind}
      />
      <View className="flex-1">
        {CATALOG_KINDS.map((kind) => (
          <Prerendered key={kind} isVisible={kind === selectedKind} className="flex-1">
            <CatalogList kind={kind} />
          </Prerendered>
        ))}
      </View>
    </>
  );
}

function RecordEditor({ kind, recordId }: { kind: CatalogKind; recordId: string }): ReactNode {
  const record = useCatalog(kind).data?.items.find(({ id }) => id === recordId);
  const isFocused = useIsFocused();
  if (!isFocused || (!record && recordId !== 'new')) return null;
  return (
    <CatalogFormSheet
      kind={kind}
      record={record}
      onClose={() => router.setParams({ edit: undefined })}
    />
  );
}

/** The `kind` parameter selects a list. `edit`, a record's id or `new`, opens its form. */
export function CatalogScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ kind?: string; edit?: string }>();
  const kind = CATALOG_KINDS.find((value) => value === params.kind) ?? 'stadiums';
  const hasColumns = useWindowDimensions().width >= THREE_COLUMNS_MIN_WIDTH;
  const nextStep = useNextSetupStep(hasColumns ? CATALOG_KINDS : [kind]);

  return (
    <Screen
      header={
        <HomeHeader
          title={t('navigation.tabs.catalog')}
          actions={!hasColumns && <AddButton kind={kind} />}
        />
      }
      footer={nextStep && <NextStepBar step={nextStep} />}
    >
      {hasColumns ? <CatalogColumns /> : <CatalogTabs selectedKind={kind} />}
      {params.edit && <RecordEditor key={params.edit} kind={kind} recordId={params.edit} />}
    </Screen>
  );
}
