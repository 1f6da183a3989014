import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunkedStorage } from './chunked-storage';

const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;
const largeJson = JSON.stringify(Array.from({ length: 200_000 }, () => 'Šimić ⚽🏟️'));

beforeEach(() => chunkedStorage.setItem('cache', largeJson));

test('a large value is read back whole', async () => {
  expect((await chunkedStorage.getItem('cache')) === largeJson).toBe(true);
});

test("no entry exceeds Android's limit", async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  const byteCounts = entries.map(([, value]) => new TextEncoder().encode(value!).length);
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
});

test('a shorter value leaves nothing of the longer one', async () => {
  await chunkedStorage.setItem('cache', '[]');

  expect(await chunkedStorage.getItem('cache')).toBe('[]');
});
