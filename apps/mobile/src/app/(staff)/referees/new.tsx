import type { ReactNode } from 'react';
import { PersonFormScreen } from '@/features/people/components/PersonFormScreen';

export default function NewRefereeRoute(): ReactNode {
  return <PersonFormScreen group="referees" />;
}
