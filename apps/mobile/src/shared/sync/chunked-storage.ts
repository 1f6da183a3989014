import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read an entry above 2 MB, and a code point takes at most 4 bytes. */
const CHUNK_LENGTH = 400_000;

function getChunkKey(key: string, index: number): string {
  return `${key}.${String(index).padStart(3, '0')}`;
}

async function listChunkKeys(key: string): Promise<string[]> {
  const allKeys = await AsyncStorage.getAllKeys();
  return allKeys.filter((candidate) => candidate.startsWith(`${key}.`)).sort();
}

/** Splits only before a comma, which is never the second half of a surrogate pair. */
function splitJson(json: string): string[] {
  const splitIndex = json.indexOf(',', CHUNK_LENGTH);
  return splitIndex === -1
    ? [json]
    : [json.slice(0, splitIndex), ...splitJson(json.slice(splitIndex))];
}

/** AsyncStorage for JSON texts that may exceed the size of one entry. */
export const chunkedStorage = {
  async getItem(key: string): Promise<string | null> {
    const entries = await AsyncStorage.multiGet(await listChunkKeys(key));
    return entries.length === 0 ? null : entries.map(([, chunk]) => chunk).join('');
  },

  async setItem(key: string, json: string): Promise<void> {
    const chunks = splitJson(json);
    await AsyncStorage.multiSet(chunks.map((chunk, index) => [getChunkKey(key, index), chunk]));
    await AsyncStorage.multiRemove((await listChunkKeys(key)).slice(chunks.length));
  },

  async removeItem(key: string): Promise<void> {
    await AsyncStorage.multiRemove(await listChunkKeys(key));
  },
};
