import { CATEGORIES, STAFF_ROLES, type User } from '@centrespot/domain/users/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { ChipField } from '@/shared/components/form/ChipField';
import {
  EMAIL_INPUT_PROPS,
  PHONE_INPUT_PROPS,
  TextField,
} from '@/shared/components/form/TextField';
import { UnsavedChangesGuard } from '@/shared/components/form/UnsavedChangesGuard';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { Button } from '@/shared/components/ui/Button';
import { usePersonForm, type PersonControl } from '../hooks/usePersonForm';
import type { PeopleGroup } from '../people-group';
import { EligibilitySection } from './EligibilitySection';

function RefereeFields({ control }: { control: PersonControl }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="licenceNo"
        label={t('people.fields.licenceNo')}
        icon="id-card-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <ChipField
        control={control}
        name="category"
        label={t('people.fields.category')}
        options={[
          ...CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) })),
          { value: null, label: t('common.form.none') },
        ]}
      />
      <EligibilitySection control={control} />
    </>
  );
}

interface PersonFormScreenProps {
  group: PeopleGroup;
  /** The user to edit. Without one, the form registers a new one. */
  user?: User;
}

export function PersonFormScreen({ group, user }: PersonFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const { control, isDirty, saveStatus, error, submit } = usePersonForm(group, user);
  // Autofill would offer the details of whoever is typing.
  const fieldProps = { control, autoComplete: 'off' } as const;
  return (
    <Screen
      header={
        <PushedHeader
          title={t(`people.${group}.${user ? 'edit' : 'add'}`)}
          subtitle={user?.fullName}
        />
      }
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={user ? t('common.actions.save') : t(`people.${group}.submit`)}
            isBusy={saveStatus === 'pending'}
            onPress={submit}
          />
        </>
      }
    >
      <ScrollArea>
        <View className="gap-4">
          <TextField
            {...fieldProps}
            name="fullName"
            label={t('people.fields.fullName')}
            icon="person-outline"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <TextField
            {...fieldProps}
            {...EMAIL_INPUT_PROPS}
            name="email"
            label={t('people.fields.email')}
            hint={t('people.fields.emailHint')}
          />
          <TextField
            {...fieldProps}
            {...PHONE_INPUT_PROPS}
            name="phone"
            label={t('people.fields.phone')}
          />
          {group === 'referees' ? (
            <RefereeFields control={control} />
          ) : (
            <ChipField
              control={control}
              name="role"
              label={t('people.fields.role')}
              hint={t('people.fields.roleHint')}
              options={STAFF_ROLES.map((value) => ({
                value,
                label: t(`common.userRoles.${value}`),
              }))}
            />
          )}
        </View>
      </ScrollArea>
      <UnsavedChangesGuard isDirty={isDirty} saveStatus={saveStatus} />
    </Screen>
  );
}
