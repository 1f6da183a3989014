import {
  MAX_ALERT_BODY_LENGTH,
  MAX_ALERT_TITLE_LENGTH,
  sendAlertSchema,
  type SendAlertInput,
} from '@centrespot/domain/alerts/schemas';
import { CATEGORIES } from '@centrespot/domain/users/types';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageCard } from '@/shared/components/cards/MessageCard';
import { Banner } from '@/shared/components/feedback/Banner';
import { ChipField } from '@/shared/components/form/ChipField';
import { FieldFrame } from '@/shared/components/form/FieldFrame';
import { TextField } from '@/shared/components/form/TextField';
import { UnsavedChangesGuard } from '@/shared/components/form/UnsavedChangesGuard';
import { useSchemaForm } from '@/shared/components/form/useSchemaForm';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { Button } from '@/shared/components/ui/Button';
import { useIsAudienceEmpty } from '../hooks/useIsAudienceEmpty';
import { useSendAlert } from '../hooks/useSendAlert';
import { SendAlertSheet } from './SendAlertSheet';

const EMPTY_ALERT: Required<SendAlertInput> = { title: '', body: '', audienceCategory: null };

export function SendAlertScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, isDirty } = useSchemaForm(sendAlertSchema, EMPTY_ALERT);
  const [title, body, audienceCategory] = useWatch({
    control,
    name: ['title', 'body', 'audienceCategory'],
  });
  const isAudienceEmpty = useIsAudienceEmpty(audienceCategory);
  const [reviewedAlert, setReviewedAlert] = useState<SendAlertInput | null>(null);
  const sending = useSendAlert(() => setReviewedAlert(null));

  function openConfirmation(alert: SendAlertInput): void {
    sending.reset();
    setReviewedAlert(alert);
  }

  return (
    <Screen
      header={<PushedHeader title={t('sentAlerts.send')} />}
      footer={
        <>
          {isAudienceEmpty && <Banner title={t('sentAlerts.form.emptyAudience')} />}
          <Button
            label={t('sentAlerts.form.review')}
            isDisabled={isAudienceEmpty}
            onPress={handleSubmit(openConfirmation)}
          />
        </>
      }
    >
      <ScrollArea>
        <View className="gap-4">
          <TextField
            control={control}
            name="title"
            label={t('sentAlerts.form.title')}
            maxCharacters={MAX_ALERT_TITLE_LENGTH}
          />
          <TextField
            control={control}
            name="body"
            label={t('sentAlerts.form.body')}
            maxCharacters={MAX_ALERT_BODY_LENGTH}
            multiline
          />
          <ChipField
            control={control}
            name="audienceCategory"
            label={t('sentAlerts.form.audience')}
            options={[
              { value: null, label: t('sentAlerts.audiences.all') },
              ...CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) })),
            ]}
          />
          <FieldFrame label={t('sentAlerts.form.preview')}>
            <MessageCard
              title={title.trim() || t('sentAlerts.form.previewTitle')}
              body={body.trim() || t('sentAlerts.form.previewBody')}
              caption={t('sentAlerts.form.previewTime')}
              isUnread
            />
          </FieldFrame>
        </View>
      </ScrollArea>
      {reviewedAlert && (
        <SendAlertSheet
          alert={reviewedAlert}
          sending={sending}
          onClose={() => setReviewedAlert(null)}
        />
      )}
      <UnsavedChangesGuard isDirty={isDirty} saveStatus={sending.status} />
    </Screen>
  );
}
