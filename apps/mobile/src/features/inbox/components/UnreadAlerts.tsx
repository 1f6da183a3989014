import type { ReceivedAlert } from '@centrespot/domain/alerts/types';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertCard } from '@/features/alerts/components/AlertCard';
import { AlertSheet } from '@/features/alerts/components/AlertSheet';
import { useUnreadAlerts } from '@/features/alerts/hooks/useUnreadAlerts';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';

const MAX_ALERT_COUNT = 5;

export function UnreadAlerts(): ReactNode {
  const { t } = useTranslation();
  const unreadAlerts = useUnreadAlerts();
  const [openAlert, setOpenAlert] = useState<ReceivedAlert | null>(null);
  return (
    <>
      {unreadAlerts.length > 0 && (
        <SectionHeading
          title={t('inbox.alertsTitle')}
          link={{ label: t('inbox.alertsLink'), onPress: () => router.push('/alerts') }}
        />
      )}
      {unreadAlerts.slice(0, MAX_ALERT_COUNT).map((alert) => (
        <AlertCard key={alert.id} alert={alert} onPress={() => setOpenAlert(alert)} />
      ))}
      {openAlert && <AlertSheet alert={openAlert} onClose={() => setOpenAlert(null)} />}
    </>
  );
}
