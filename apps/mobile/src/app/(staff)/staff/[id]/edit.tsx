import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditPersonScreen } from '@/features/people/components/EditPersonScreen';

export default function EditStaffRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPersonScreen key={id} group="staff" userId={id} />;
}
