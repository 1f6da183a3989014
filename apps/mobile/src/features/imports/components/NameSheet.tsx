import type { CatalogKind } from '@centrespot/domain/catalog/types';
import type { ImportName } from '@centrespot/domain/imports/types';
import { CATEGORIES } from '@centrespot/domain/users/types';
import { uniqBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogOptions } from '@/features/catalog/hooks/useCatalogOptions';
import { OptionSheet } from '@/shared/components/form/OptionSheet';

interface NameSheetProps {
  name: ImportName;
  /** Null stands for a new record. */
  onSelect: (recordId: string | null) => void;
  onClose: () => void;
}

function CatalogNameSheet({
  kind,
  name,
  ...handlers
}: NameSheetProps & { kind: CatalogKind }): ReactNode {
  const { t } = useTranslation();
  const records = useCatalogOptions(kind);
  const suggestions = name.suggestions.map(({ id, label }) => ({
    value: id,
    label,
    description: t('importing.names.likely'),
  }));
  return (
    <OptionSheet
      title={t('importing.names.sheetTitle', { name: name.name })}
      options={uniqBy([...suggestions, ...records], ({ value }) => value)}
      value={name.record?.id ?? null}
      noneLabel={name.resolution === 'ambiguous' ? undefined : t(`importing.names.create.${kind}`)}
      {...handlers}
    />
  );
}

export function NameSheet({ name, ...handlers }: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  if (name.kind !== 'categories')
    return <CatalogNameSheet kind={name.kind} name={name} {...handlers} />;
  return (
    <OptionSheet
      title={t('importing.names.sheetTitle', { name: name.name })}
      options={CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) }))}
      value={name.record?.id ?? null}
      {...handlers}
    />
  );
}
