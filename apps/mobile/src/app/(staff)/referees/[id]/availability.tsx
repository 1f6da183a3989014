import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RefereeAvailabilityScreen } from '@/features/availability/components/RefereeAvailabilityScreen';

export default function RefereeAvailabilityRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RefereeAvailabilityScreen key={id} refereeId={id} />;
}
