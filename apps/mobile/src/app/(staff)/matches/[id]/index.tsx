import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CrewBuilderScreen } from '@/features/crew/components/CrewBuilderScreen';

export default function CrewBuilderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CrewBuilderScreen key={id} matchId={id} />;
}
