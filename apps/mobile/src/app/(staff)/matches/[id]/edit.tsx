import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditMatchScreen } from '@/features/matches/components/EditMatchScreen';

export default function EditMatchRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditMatchScreen key={id} matchId={id} />;
}
