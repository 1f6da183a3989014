import { without } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useCatalogOptions } from '@/features/catalog/hooks/useCatalogOptions';
import { FieldFrame } from '@/shared/components/form/FieldFrame';
import { OptionSheet } from '@/shared/components/form/OptionSheet';
import { Chip } from '@/shared/components/ui/Chip';
import type { PersonControl } from '../hooks/usePersonForm';

export function ExcludedTeamsField({ control }: { control: PersonControl }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'excludedTeamIds' });
  const { value: teamIds, onChange: setTeamIds } = field;
  const options = useCatalogOptions('teams', { selectedIds: teamIds });
  const [isAdding, setIsAdding] = useState(false);
  const label = t('people.fields.excludedTeams');

  function openOptions(): void {
    Keyboard.dismiss();
    setIsAdding(true);
  }

  return (
    <FieldFrame
      label={label}
      hint={t('people.fields.excludedTeamsHint')}
      error={fieldState.error?.message}
    >
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options
          .filter(({ value }) => teamIds.includes(value))
          .map((team) => (
            <Chip
              key={team.value}
              label={team.label}
              accessibleName={t('people.fields.removeTeam', { name: team.label })}
              isSelected
              trailingIcon="close"
              onPress={() => setTeamIds(without(teamIds, team.value))}
            />
          ))}
        <Chip label={t('people.fields.addTeam')} trailingIcon="add" onPress={openOptions} />
      </View>
      {isAdding && (
        <OptionSheet
          title={label}
          options={options.filter(({ value }) => !teamIds.includes(value))}
          value={null}
          onSelect={(teamId) => setTeamIds([...teamIds, teamId])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </FieldFrame>
  );
}
