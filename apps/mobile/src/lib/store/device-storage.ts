import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

import type { DeviceStorage, StorageAccess } from './storage';

// The app and its background task share one JavaScript runtime, and so this lock.
const lock = new Mutex();

export function openDeviceStorage(userId: string): DeviceStorage {
  const scope = `${userId}/`;
  const access: StorageAccess = {
    async keys(prefix) {
      const all = await AsyncStorage.getAllKeys();
      return all
        .filter((key) => key.startsWith(scope + prefix))
        .map((key) => key.slice(scope.length));
    },
    async getMany(keys) {
      if (keys.length === 0) return [];
      const found = new Map(await AsyncStorage.multiGet(keys.map((key) => scope + key)));
      return keys.map((key) => found.get(scope + key) ?? null);
    },
    async setMany(entries) {
      if (entries.length > 0)
        await AsyncStorage.multiSet(entries.map(([key, value]) => [scope + key, value]));
    },
    async removeMany(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => scope + key));
    },
  };
  return { exclusive: (work) => lock.runExclusive(() => work(access)) };
}
