import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/shared/services';

function readBase64(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(';base64,')[1] ?? '');
    reader.onerror = () => reject(new Error('FileReader failed', { cause: reader.error }));
    reader.readAsDataURL(file);
  });
}

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: ['.csv', '.tsv', '.txt', '.xlsx'],
    base64: false,
  });
  const file = assets?.[0]?.file;
  return file
    ? { name: file.name, byteCount: file.size, readBase64: () => readBase64(file) }
    : null;
}
