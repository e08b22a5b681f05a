import { openWorkerSqlDriver } from './workerSqlDriver';

test("a failed statement rejects with SQLite's message", async () => {
  const driver = openWorkerSqlDriver(':memory:');

  await expect(driver.execute('SELECT * FROM absent').finally(driver.close)).rejects.toThrow('no such table');
});

test('a call after close rejects', async () => {
  const driver = openWorkerSqlDriver(':memory:');
  await driver.close();

  await expect(driver.execute('SELECT 1')).rejects.toThrow('has exited');
});
