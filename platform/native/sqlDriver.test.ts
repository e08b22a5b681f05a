import { createExpoSqlDriver } from './sqlDriver';

jest.mock('expo-sqlite', () => ({}));

function createDriver(executeForRawResultAsync) {
  const statement = { executeForRawResultAsync, finalizeAsync: jest.fn() };
  return { statement, driver: createExpoSqlDriver({ prepareAsync: async () => statement }) };
}

test('rows come back as arrays', async () => {
  const { driver } = createDriver(async (parameters) => ({ getAllAsync: async () => [parameters] }));

  expect(await driver.execute('SELECT ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
});

test('a statement that fails is finalized', async () => {
  const { driver, statement } = createDriver(() => Promise.reject(new Error('constraint failed')));

  await expect(driver.execute('INSERT')).rejects.toThrow('constraint failed');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
