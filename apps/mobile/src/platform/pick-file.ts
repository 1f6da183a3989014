import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '@/shared/services';

export async function pickFile(): Promise<PickedFile | null> {
  // No type filter: Android's providers give a CSV file any of several MIME types.
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    byteCount: file.size,
    // The picker's copy in the cache can hold contact details, which must not outlive a sign-out.
    readBase64: () => file.base64().finally(() => file.delete()),
  };
}
