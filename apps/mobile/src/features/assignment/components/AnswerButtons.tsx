import type { Timestamp } from '@centrespot/domain/common/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { useIsOnline } from '@/state/useIsOnline';

interface AnswerButtonsProps {
  respondBy: Timestamp;
  onAccept: () => void;
  onDecline: () => void;
}

export function AnswerButtons({ respondBy, onAccept, onDecline }: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const isOnline = useIsOnline();
  return (
    <>
      <Text size="caption" tone={isOnline ? 'grey' : 'yellow'} className="text-center">
        {isOnline
          ? t('assignment.respondBy', { deadline: formatDate(respondBy, 'shortDateTime') })
          : t('assignment.offlineNote')}
      </Text>
      <View className="flex-row gap-3">
        <Button
          variant="danger"
          label={t('assignment.decline.action')}
          isDisabled={!isOnline}
          onPress={onDecline}
          className="flex-1"
        />
        <Button
          label={t('assignment.accept.action')}
          isDisabled={!isOnline}
          onPress={onAccept}
          className="flex-1"
        />
      </View>
    </>
  );
}
