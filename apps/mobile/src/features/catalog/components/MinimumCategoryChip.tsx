import type { CrewRole } from '@centrespot/domain/assignments/types';
import { CATEGORIES, type Category } from '@centrespot/domain/users/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { OptionSheet } from '@/shared/components/form/OptionSheet';
import { Chip } from '@/shared/components/ui/Chip';

interface MinimumCategoryChipProps {
  role: CrewRole;
  value: Category | null;
  onChange: (category: Category | null) => void;
}

export function MinimumCategoryChip({
  role,
  value,
  onChange,
}: MinimumCategoryChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('catalog.competitions.minimumCategory', { role: t(`common.roles.${role}`) });
  const anyLabel = t('catalog.competitions.anyCategory');
  const label = value ? t(`common.categories.${value}`) : anyLabel;

  function openOptions(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        label={label}
        accessibleName={`${title}: ${label}`}
        isSelected={value !== null}
        trailingIcon="chevron-down"
        onPress={openOptions}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={CATEGORIES.map((category) => ({
            value: category,
            label: t(`common.categories.${category}`),
          }))}
          value={value}
          noneLabel={anyLabel}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
