import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PersonScreen } from '@/features/people/components/PersonScreen';

export default function RefereeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PersonScreen key={id} group="referees" userId={id} />;
}
