import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { MenuRow } from '@/shared/components/cards/MenuRow';
import { SwitchRow } from '@/shared/components/form/SwitchRow';
import { usePreferences } from '../hooks/usePreferences';
import { CalendarFeedSheet } from './CalendarFeedSheet';

export function SharingCard(): ReactNode {
  const { t } = useTranslation();
  const { user, savePreference } = usePreferences();
  const [isFeedSheetOpen, setIsFeedSheetOpen] = useState(false);
  return (
    <InfoCard title={t('profile.sharing.title')}>
      <SwitchRow
        label={t('profile.sharing.phone')}
        description={t('profile.sharing.phoneHint')}
        value={user.sharesPhone}
        onChange={(sharesPhone) => savePreference({ sharesPhone })}
      />
      <MenuRow
        icon="calendar-outline"
        label={t('profile.feed.title')}
        description={t('profile.feed.description')}
        onPress={() => setIsFeedSheetOpen(true)}
      />
      {isFeedSheetOpen && <CalendarFeedSheet onClose={() => setIsFeedSheetOpen(false)} />}
    </InfoCard>
  );
}
