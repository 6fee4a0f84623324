import { DEFAULT_NOW } from '../../dev/environment';
import { createMemoryExtensions } from './memoryExtensions';
import { createMemoryMediaStore } from './memoryMediaStore';
import { createMemoryNotifier } from './memoryNotifier';

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => void values.set(key, value),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeItem: async key => void values.delete(key),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    clear: async () => values.clear(),
  };
}

function createMemorySecureStore() {
  const values = new Map();
  return {
    values,
    get: async key => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    clear: async () => values.clear(),
  };
}

/** The non-visual device services. Assign `clock.now` and `network.isConnected` to change them. */
export function createMemoryDevice() {
  const clock = { now: DEFAULT_NOW, getNow: () => clock.now };
  const network = {
    isConnected: true,
    isOnline: async () => network.isConnected,
    subscribe: () => () => undefined,
  };
  return {
    clock,
    location: { arrivalAlerts: { replaceAll: async () => undefined } },
    extensions: createMemoryExtensions(),
    mediaStore: createMemoryMediaStore(),
    network,
    notifier: createMemoryNotifier(),
    secureStore: createMemorySecureStore(),
    storage: createMemoryStorage(),
    system: { closeInAppBrowser: () => undefined },
  };
}
