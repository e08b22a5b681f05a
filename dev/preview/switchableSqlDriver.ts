import type { SqlDriver } from '../../types/sql';

/** `stalled` and `failing` put every screen in its loading or error state. */
export type DatabaseMode = 'normal' | 'stalled' | 'failing';

let mode = (new URLSearchParams(location.search).get('database') ?? 'normal') as DatabaseMode;

export function setDatabaseMode(newMode: DatabaseMode): void {
  mode = newMode;
}

export function createSwitchableSqlDriver(driver: SqlDriver): SqlDriver {
  return {
    ...driver,
    async execute(sql, parameters) {
      while (mode === 'stalled') await new Promise((resolve) => setTimeout(resolve, 100));
      if (mode === 'failing') throw new Error('simulated SQLITE_IOERR: database mode is "failing"');
      return driver.execute(sql, parameters);
    },
  };
}
