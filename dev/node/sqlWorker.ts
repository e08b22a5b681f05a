import { parentPort, workerData } from 'node:worker_threads';

import type { SqlDriver } from '../../types/sql';
import { openNodeSqlDriver } from './nodeSqlDriver';

export interface SqlRequest {
  method: keyof SqlDriver;
  parameters: unknown[];
}

/** better-sqlite3's errors lose their message when they are cloned. */
export type SqlResponse = { result: unknown } | { errorMessage: string };

const driver = openNodeSqlDriver(workerData as string);

async function handleRequest({ method, parameters }: SqlRequest): Promise<SqlResponse> {
  try {
    return { result: await Reflect.apply(driver[method], driver, parameters) };
  } catch (error) {
    return { errorMessage: (error as Error).message };
  }
}

parentPort?.on('message', async (request: SqlRequest) =>
  parentPort?.postMessage(await handleRequest(request)),
);
