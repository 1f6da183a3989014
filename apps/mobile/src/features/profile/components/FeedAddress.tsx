import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { subscribeToCalendar } from '@/shared/external-links';

export function FeedAddress({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <>
      <Text size="secondary" tone="grey">
        {t('profile.feed.warning')}
      </Text>
      <View className="rounded-xl bg-raised p-3">
        <Text size="secondary" selectable>
          {url}
        </Text>
      </View>
      <Button
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={t(isCopied ? 'profile.feed.copied' : 'profile.feed.copy')}
        onPress={() => setStringAsync(url).then(setIsCopied)}
      />
      <Button
        variant="secondary"
        icon="open-outline"
        label={t('profile.feed.subscribe')}
        onPress={() => subscribeToCalendar(url)}
      />
    </>
  );
}
