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
