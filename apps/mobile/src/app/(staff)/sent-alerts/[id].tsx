import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SentAlertScreen } from '@/features/sent-alerts/components/SentAlertScreen';

export default function SentAlertRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SentAlertScreen key={id} alertId={id} />;
}
