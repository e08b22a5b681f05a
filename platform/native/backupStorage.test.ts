import { openDatabaseAsync } from 'expo-sqlite';

import { createNativeBackupStorage } from './backupStorage';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///data/My%20App/' },
  File: function File(directory, path) {
    return { uri: directory + path };
  },
}));

const backupStorage = createNativeBackupStorage();

test('SQLite gets a plain absolute path', async () => {
  const fileName = await backupStorage.withDatabaseFile('restore/staged.db', async (name) => name);

  expect(fileName).toBe('/data/My App/restore/staged.db');
});

test('a database is opened by its absolute path, on a connection of its own', async () => {
  await backupStorage.openDatabase('/data/staged.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('/data/staged.db', { useNewConnection: true }, '/');
});
