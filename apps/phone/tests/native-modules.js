// Stand-ins for the native code that Jest cannot load. Storage is not among them: it runs on a real SQLite.
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: async () => {},
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

// The app's database outlives a restart of the app, but not the test file.
jest.mock('@op-engineering/op-sqlite', () => {
  const sqlite = jest.requireActual('@op-engineering/op-sqlite');
  return { ...sqlite, open: (options) => sqlite.open({ ...options, location: ':memory:' }) };
});

// React Native's socket is native code too, and Node 20 has none.
globalThis.WebSocket = require('ws');
