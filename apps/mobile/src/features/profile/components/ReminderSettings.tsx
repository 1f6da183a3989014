import { REMINDER_LEAD_HOURS } from '@centrespot/domain/users/types';
import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from '@/shared/components/form/FieldFrame';
import { SwitchRow } from '@/shared/components/form/SwitchRow';
import { Chip } from '@/shared/components/ui/Chip';
import { usePreferences } from '../hooks/usePreferences';

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const { user, savePreference } = usePreferences();
  const leadTimeOptions = [
    ...REMINDER_LEAD_HOURS.map((hours) => ({
      label: t('profile.notifications.leadHours', { hours }),
      leadHours: [hours],
    })),
    { label: t('profile.notifications.both'), leadHours: [...REMINDER_LEAD_HOURS] },
  ];

  return (
    <>
      <FieldFrame label={t('profile.notifications.leadTime')}>
        <View
          role="radiogroup"
          aria-label={t('profile.notifications.leadTime')}
          className="flex-row flex-wrap gap-x-2"
        >
          {leadTimeOptions.map(({ label, leadHours }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={xor(leadHours, user.reminderLeadHours).length === 0}
              onPress={() => savePreference({ reminderLeadHours: leadHours })}
            />
          ))}
        </View>
      </FieldFrame>
      <SwitchRow
        label={t('profile.notifications.reminderMail')}
        description={t('profile.notifications.reminderMailHint')}
        value={user.receivesReminderMail}
        onChange={(receivesReminderMail) => savePreference({ receivesReminderMail })}
      />
    </>
  );
}
