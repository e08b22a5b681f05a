import fs from 'node:fs';
import path from 'node:path';

import { openNodeSqlDriver } from '../dev/node/nodeSqlDriver';
import { addCleanup, createTemporaryDirectory } from '../tests/support/services';
import { migrateDatabase, NewerDatabaseError } from './migrate';

const FIRST_MIGRATION = `
  CREATE TABLE parents (id INTEGER PRIMARY KEY);
  CREATE TABLE children (parent_id INTEGER REFERENCES parents (id) ON DELETE CASCADE);
  INSERT INTO parents VALUES (1);
  INSERT INTO children VALUES (1);`;

async function openMigratedDatabase() {
  const filePath = path.join(createTemporaryDirectory(), 'test.db');
  const driver = openNodeSqlDriver(filePath);
  addCleanup(() => driver.close());
  await migrateDatabase(driver, [FIRST_MIGRATION]);
  return { driver, filePath };
}

test('only the pending migrations run', async () => {
  const { driver } = await openMigratedDatabase();

  await migrateDatabase(driver, [FIRST_MIGRATION, 'INSERT INTO parents VALUES (2)']);

  expect(await driver.execute('SELECT id FROM parents')).toEqual([[1], [2]]);
});

test('a migration that rebuilds a table keeps the rows that refer to it', async () => {
  const { driver } = await openMigratedDatabase();
  await driver.executeScript('PRAGMA foreign_keys = ON');
  const rebuild =
    'CREATE TABLE rebuilt (id INTEGER PRIMARY KEY); INSERT INTO rebuilt SELECT * FROM parents; DROP TABLE parents; ALTER TABLE rebuilt RENAME TO parents;';

  await migrateDatabase(driver, [FIRST_MIGRATION, rebuild]);

  expect(await driver.execute('SELECT parent_id FROM children')).toEqual([[1]]);
});

test('a failed migration leaves the file unchanged, earlier pending migrations included', async () => {
  const { driver, filePath } = await openMigratedDatabase();
  const originalBytes = fs.readFileSync(filePath);

  await expect(
    migrateDatabase(driver, [FIRST_MIGRATION, 'DROP TABLE children', 'NOT SQL']),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

  expect(fs.readFileSync(filePath).equals(originalBytes)).toBe(true);
});

test('a database from a newer version is refused', async () => {
  const { driver } = await openMigratedDatabase();

  await expect(migrateDatabase(driver, [])).rejects.toThrow(NewerDatabaseError);
});
