import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRandomId } from '@/shared/random-id';

const PUSH_TOKEN_KEY = 'centrespot.pushToken';

/** Returns this installation's token. No vendor issues one, so it is generated on first use. */
export async function getPushToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(PUSH_TOKEN_KEY)) ?? createRandomId();
  await AsyncStorage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}
