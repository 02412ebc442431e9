// Stand-ins for what only a phone has. The database is real SQLite, through better-sqlite3.
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

// That set-up also swaps FlashList for a component that this version does not export.
jest.dontMock('@shopify/flash-list');

jest.mock('expo-sqlite', () => {
  const { openNodeSqlite } = require('@flashcard-quiz/client/store/node-sqlite');
  const databases = new Map();
  return {
    databases,
    deleteDatabaseAsync: async (name) => void databases.delete(name),
    async openDatabaseAsync(name) {
      if (!databases.has(name)) databases.set(name, openNodeSqlite());
      const { all } = databases.get(name);
      return { getAllAsync: all, execAsync: (sql) => all(sql, []), closeAsync: async () => {} };
    },
  };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo/fetch', () => ({ fetch: jest.fn(() => Promise.reject(new TypeError('offline'))) }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => {
  require('expo-sqlite').databases.clear();
  require('expo-secure-store').items.clear();
});
