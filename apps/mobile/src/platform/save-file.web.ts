import { MINUTE_MS } from '@centrespot/domain/common/time';
import type { DeviceFile } from '@/shared/services';

export function saveFile({ name, mimeType, bytes }: DeviceFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  return Promise.resolve();
}
