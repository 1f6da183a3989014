import { CREW_ROLES, type CrewRole } from '@centrespot/domain/assignments/types';
import type { Competition } from '@centrespot/domain/catalog/types';
import type { Category } from '@centrespot/domain/users/types';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckboxRow } from '@/shared/components/form/CheckboxRow';
import { FieldFrame } from '@/shared/components/form/FieldFrame';
import { useHasLargeText } from '@/shared/components/layout/useHasLargeText';
import { MinimumCategoryChip } from './MinimumCategoryChip';

export interface CompetitionValues extends Pick<
  Competition,
  'name' | 'roles' | 'minimumCategories'
> {
  season: string;
}

/** Edits `roles` and `minimumCategories` together, one row per role. */
export function RolesField({
  control,
}: {
  control: Control<CompetitionValues, unknown, object>;
}): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { field, fieldState } = useController({ control, name: 'roles' });
  const { value: roles, onChange: setRoles } = field;
  const { value: categories, onChange: setCategories } = useController({
    control,
    name: 'minimumCategories',
  }).field;

  function setCategory(role: CrewRole, category: Category | null): void {
    setCategories({ ...categories, [role]: category });
  }

  function setRoleNeeded(changedRole: CrewRole, isNeeded: boolean): void {
    setRoles(CREW_ROLES.filter((role) => (role === changedRole ? isNeeded : roles.includes(role))));
    if (categories[changedRole]) setCategory(changedRole, null);
  }

  return (
    <FieldFrame
      label={t('catalog.competitions.roles')}
      hint={t('catalog.competitions.rolesHint')}
      error={fieldState.error?.message}
    >
      <View className="rounded-xl bg-raised px-3 py-1">
        {CREW_ROLES.map((role) => (
          <View key={role} className="flex-row flex-wrap items-center gap-x-2">
            <View className={hasLargeText ? 'basis-full' : 'flex-1'}>
              <CheckboxRow
                label={t(`common.roles.${role}`)}
                isChecked={roles.includes(role)}
                onChange={(isNeeded) => setRoleNeeded(role, isNeeded)}
              />
            </View>
            {roles.includes(role) && (
              <MinimumCategoryChip
                role={role}
                value={categories[role] ?? null}
                onChange={(category) => setCategory(role, category)}
              />
            )}
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}
