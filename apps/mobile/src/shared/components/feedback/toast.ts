import { getErrorMessage } from '../../api/errors';
import { i18n } from '../../i18n/i18n';
import { createObservable } from '../../observable';

export interface Toast {
  title: string;
  message?: string;
  kind?: 'success' | 'error' | 'notification';
  onPress?: () => void;
}

export const currentToast = createObservable<Toast | null>(null);

/** Replaces the toast on screen. A sheet covers it, so close the sheet first. */
export function showToast(toast: Toast): void {
  currentToast.setValue(toast);
}

export function showErrorToast(error: Error): void {
  showToast({ kind: 'error', title: getErrorMessage(error, i18n.t) });
}
