import { readStoredValue, writeStoredValue } from '../services/settings/storedValues';
import { createTestServices } from '../tests/support/services';

test('a failed transaction is rolled back, and a concurrent write is not', async () => {
  const { database, runTransaction } = (await createTestServices()).context;

  await Promise.allSettled([
    runTransaction(async (transaction) => {
      await writeStoredValue(transaction, 'inside', 1);
      await new Promise(setImmediate);
      throw new Error('abort');
    }),
    writeStoredValue(database, 'outside', 2),
  ]);

  expect([await readStoredValue(database, 'inside'), await readStoredValue(database, 'outside')]).toEqual([
    undefined,
    2,
  ]);
});

test('foreign keys are enforced', async () => {
  const { runExclusive } = (await createTestServices()).context;

  expect(await runExclusive((driver) => driver.execute('PRAGMA foreign_keys'))).toEqual([[1]]);
});

test('a commit is synced to disk', async () => {
  const { runExclusive } = (await createTestServices()).context;

  expect(await runExclusive((driver) => driver.execute('PRAGMA synchronous'))).toEqual([[2]]);
});

test('a batch with a failing statement stores nothing', async () => {
  const { database, commitBatch } = (await createTestServices()).context;
  const insert = { sql: 'INSERT INTO stored_values (key, value) VALUES (?, ?)', parameters: ['key', '1'] };

  await expect(
    commitBatch(async () => ({ statements: [insert, insert], result: null })),
  ).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_PRIMARYKEY',
  });

  expect(await readStoredValue(database, 'key')).toBeUndefined();
});

test('a failed query does not fail waitForQueries', async () => {
  const { runExclusive, waitForQueries } = (await createTestServices()).context;

  await expect(runExclusive((driver) => driver.execute('NOT SQL'))).rejects.toMatchObject({
    code: 'SQLITE_ERROR',
  });

  await expect(waitForQueries()).resolves.toBeUndefined();
});
