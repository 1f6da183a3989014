import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES, type DisplayStatus } from '../../styles/theme';
import { Pill } from '../ui/Pill';

export function StatusPill({ status }: { status: DisplayStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`common.statuses.${status}`)} tone={STATUS_TONES[status]} hasDot />;
}
