import { jest } from '@jest/globals';

// Only native code is replaced. SQLite, libsodium, the client and the server are real.

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// The WebAssembly build in place of the JSI one.
jest.mock('react-native-libsodium', () => jest.requireActual('react-native-libsodium/src/lib.ts'));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (name) => secrets.get(name) ?? null,
    setItemAsync: async (name, value) => void secrets.set(name, value),
    deleteItemAsync: async (name) => void secrets.delete(name),
  };
});

jest.mock('expo-sqlite', () => {
  const { Database } = jest.requireActual('node-sqlite3-wasm');
  const databases = new Map();
  return {
    async openDatabaseAsync(name) {
      if (!databases.has(name)) databases.set(name, new Database());
      const database = databases.get(name);
      return {
        execAsync: async (sql) => database.exec(sql),
        prepareAsync: async (sql) => {
          const statement = database.prepare(sql);
          return {
            executeAsync: async (parameters) => ({ getAllAsync: async () => statement.all(parameters) }),
            finalizeAsync: async () => statement.finalize(),
          };
        },
        closeAsync: async () => undefined,
      };
    },
    deleteDatabaseAsync: async (name) => void databases.delete(name),
  };
});

// Metro bundles this source too. In the CommonJS build, Babel cannot recognize the gesture's worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// React Native provides this global through a native module.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);
