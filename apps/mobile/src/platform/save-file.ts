import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DeviceFile } from '@/shared/services';

export async function saveFile({ name, mimeType, bytes }: DeviceFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
