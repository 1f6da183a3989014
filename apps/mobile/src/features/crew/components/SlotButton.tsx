import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/shared/components/ui/Button';

interface SlotButtonProps extends ButtonProps {
  /** The role or the official, which tells equal labels apart for screen readers. */
  subject: string;
}

export function SlotButton({ subject, ...buttonProps }: SlotButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      size="pill"
      variant="secondary"
      className="grow"
      accessibleName={t('crew.actionFor', { action: buttonProps.label, subject })}
      {...buttonProps}
    />
  );
}
