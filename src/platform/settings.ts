import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SettingsStore } from '../engine/ports';

export function createSettingsStore(): SettingsStore {
    const storage = createAsyncStorage('settings');
    return {
        get: key => storage.getItem(key),
        set: (key, value) => storage.setItem(key, value),
        clear: () => storage.clear(),
    };
}
