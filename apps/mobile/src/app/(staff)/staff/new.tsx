import type { ReactNode } from 'react';
import { PersonFormScreen } from '@/features/people/components/PersonFormScreen';

export default function NewStaffRoute(): ReactNode {
  return <PersonFormScreen group="staff" />;
}
