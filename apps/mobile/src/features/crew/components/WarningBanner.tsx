import type { EligibilityProblem } from '@centrespot/domain/eligibility/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemList } from '@/features/picker/components/ProblemList';
import { Banner } from '@/shared/components/feedback/Banner';

/** Renders nothing when `problems` is empty. */
export function WarningBanner({
  problems,
}: {
  problems: readonly EligibilityProblem[];
}): ReactNode {
  const { t } = useTranslation();
  if (problems.length === 0) return null;
  const hasClash = problems.some(({ kind }) => kind === 'clash');
  return (
    <Banner title={t(hasClash ? 'crew.pick.clashTitle' : 'crew.pick.warningTitle')}>
      <ProblemList problems={problems} />
    </Banner>
  );
}
