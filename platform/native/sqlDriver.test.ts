import { MAX_CACHED_STATEMENT_COUNT } from '../../database/statementCache';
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

test('a batch runs in order, and stops at the first failure', async () => {
  const executeAsync = jest.fn().mockResolvedValueOnce({}).mockRejectedValueOnce(new Error('disk is full'));
  const driver = createExpoSqlDriver({
    prepareAsync: async () => ({ executeAsync, finalizeAsync: jest.fn() }),
  });
  const statements = [1, 2, 3].map((value) => ({ sql: 'INSERT', parameters: [value] }));

  await expect(driver.executeStatements(statements)).rejects.toThrow('disk is full');

  expect(executeAsync.mock.calls).toEqual([[[1]], [[2]]]);
});

function createRecordingDriver() {
  const statements = [];
  async function prepareAsync() {
    const statement = {
      executeForRawResultAsync: async () => ({ getAllAsync: async () => [] }),
      finalizeAsync: jest.fn(),
    };
    statements.push(statement);
    return statement;
  }
  return {
    driver: createExpoSqlDriver({ prepareAsync, closeAsync: jest.fn() }),
    getFinalizeCounts: () => statements.map(({ finalizeAsync }) => finalizeAsync.mock.calls.length),
  };
}

test('a repeated statement is prepared once, and finalized on close', async () => {
  const { driver, getFinalizeCounts } = createRecordingDriver();

  await driver.execute('SELECT ?', [1]);
  await driver.execute('SELECT ?', [2]);
  expect(getFinalizeCounts()).toEqual([0]);

  await driver.close();
  expect(getFinalizeCounts()).toEqual([1]);
});

test('concurrent executions do not share a statement', async () => {
  const { driver, getFinalizeCounts } = createRecordingDriver();
  await driver.execute('SELECT 1');

  await Promise.all([driver.execute('SELECT 1'), driver.execute('SELECT 1')]);

  expect(getFinalizeCounts()).toEqual([0, 1]);
});

test('a full cache finalizes the least recently used statement', async () => {
  const { driver, getFinalizeCounts } = createRecordingDriver();
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index++) await driver.execute(`SELECT ${index}`);

  await driver.execute('SELECT 0');
  await driver.execute('SELECT NULL');

  expect(getFinalizeCounts().slice(0, 3)).toEqual([0, 1, 0]);
});
