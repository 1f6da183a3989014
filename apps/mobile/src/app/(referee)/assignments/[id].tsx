import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AssignmentScreen } from '@/features/assignment/components/AssignmentScreen';

export default function AssignmentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AssignmentScreen key={id} assignmentId={id} />;
}
