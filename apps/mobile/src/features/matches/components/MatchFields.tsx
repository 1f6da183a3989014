import type { Team } from '@centrespot/domain/catalog/types';
import { MAX_NOTES_LENGTH } from '@centrespot/domain/matches/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCatalog } from '@/features/catalog/hooks/useCatalog';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { TextField } from '@/shared/components/form/TextField';
import { useHasLargeText } from '@/shared/components/layout/useHasLargeText';
import type { MatchField, MatchForm } from '../match-form';
import { CatalogSelectField } from './CatalogSelectField';
import { KickoffField } from './KickoffField';

export function MatchFields({ form }: { form: MatchForm }): ReactNode {
  const { control } = form;
  const { t } = useTranslation();
  const shortFieldClasses = useHasLargeText() ? 'basis-full' : 'grow basis-40';
  const competitions = useCatalog('competitions');
  const teams = useCatalog('teams');
  const stadiums = useCatalog('stadiums');
  const [homeTeamId, stadiumId] = useWatch({ control, name: ['homeTeamId', 'stadiumId'] });

  /** The stadium follows the home team, unless it was chosen apart from it as a neutral venue. */
  function fillHomeStadium({ homeStadiumId }: Team): void {
    const previousTeam = teams.data?.items.find(({ id }) => id === homeTeamId);
    if (stadiumId !== null && stadiumId !== previousTeam?.homeStadiumId) return;
    form.setValue('stadiumId', homeStadiumId, {
      shouldDirty: true,
      shouldValidate: homeStadiumId !== null,
    });
  }

  function getOptionalLabel(field: MatchField): string {
    return t('common.form.optional', { label: t(`matches.form.fields.${field}`) });
  }

  const unloadedQuery = [competitions, teams, stadiums].find(({ data }) => data === undefined);
  if (unloadedQuery) return <QueryFrame<unknown> query={unloadedQuery}>{() => null}</QueryFrame>;

  return (
    <View className="gap-4">
      <CatalogSelectField
        form={form}
        name="competitionId"
        kind="competitions"
        icon="trophy-outline"
      />
      <CatalogSelectField
        form={form}
        name="homeTeamId"
        kind="teams"
        icon="shirt"
        onSelect={fillHomeStadium}
      />
      <CatalogSelectField form={form} name="awayTeamId" kind="teams" icon="shirt-outline" />
      <CatalogSelectField form={form} name="stadiumId" kind="stadiums" icon="location-outline" />
      <KickoffField control={control} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <View className={shortFieldClasses}>
          <TextField control={control} name="round" label={getOptionalLabel('round')} />
        </View>
        <View className={shortFieldClasses}>
          <TextField
            control={control}
            name="fixtureNo"
            label={getOptionalLabel('fixtureNo')}
            autoCorrect={false}
          />
        </View>
      </View>
      <TextField
        control={control}
        name="notes"
        label={getOptionalLabel('notes')}
        hint={t('matches.form.notesHint')}
        maxCharacters={MAX_NOTES_LENGTH}
        multiline
      />
    </View>
  );
}
