import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import type { SendAlertInput } from '@centrespot/domain/alerts/schemas';
import type { SentAlert } from '@centrespot/domain/alerts/types';
import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { playConfirmationHaptic } from '@/shared/haptics';

export type AlertSending = UseMutationResult<SentAlert, Error, { body: SendAlertInput }>;

/** Sends an alert, then leaves the form for the list, where its read count appears. */
export function useSendAlert(closeConfirmation: () => void): AlertSending {
  const { t } = useTranslation();
  return useApiMutation(alertEndpoints.sendAlert, {
    onSuccess({ id, recipientCount }) {
      playConfirmationHaptic();
      closeConfirmation();
      router.dismissTo({ pathname: '/sent-alerts', params: { selected: id } });
      showToast({ title: t('sentAlerts.confirmation.done', { count: recipientCount }) });
    },
  });
}
