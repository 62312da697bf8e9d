import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { STORAGE_PREFIX } from './storage';

const KEY = `${STORAGE_PREFIX}channelId`;

/** A random address that lasts, for a push channel that no delivery service gives one. */
export async function generatedChannelId(): Promise<string> {
  const stored = await AsyncStorage.getItem(KEY);
  if (stored) return stored;
  const channelId = randomUUID();
  await AsyncStorage.setItem(KEY, channelId);
  return channelId;
}

export function discardGeneratedChannelId(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
