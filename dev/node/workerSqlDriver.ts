import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import type { SqlDriver } from '../../types/sql';
import type { SqlRequest, SqlResponse } from './sqlWorker';

/** The source file under tsx, and the bundle beside this one in the benchmark. */
const WORKER_PATH = path.join(__dirname, `sqlWorker${path.extname(__filename)}`);
/** A worker does not inherit tsx's loader. */
const WORKER_EXEC_ARGUMENTS = WORKER_PATH.endsWith('.ts') ? ['--require', 'tsx/cjs'] : [];
/** The worker keeps nothing between requests. A small young generation lowers the process's peak memory. */
const YOUNG_GENERATION_MB = 4;

/**
 * Runs SQLite on a thread of its own. So does expo-sqlite, but there each statement of executeStatements is a
 * call from JS, and here all are one message.
 */
export function openWorkerSqlDriver(filePath: string): SqlDriver {
  const worker = new Worker(WORKER_PATH, {
    workerData: filePath,
    execArgv: WORKER_EXEC_ARGUMENTS,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
  });
  let workerError: Error | null = null;
  worker.on('error', (error) => (workerError = error));
  worker.on('exit', () => (workerError ??= new Error(`the worker of ${filePath} has exited`)));

  async function readResult<T>(): Promise<T> {
    const [response] = (await once(worker, 'message')) as [SqlResponse];
    if ('errorMessage' in response) throw new Error(response.errorMessage);
    return response.result as T;
  }

  function callMethod<T>(method: SqlRequest['method'], ...parameters: unknown[]): Promise<T> {
    if (workerError) return Promise.reject(workerError);
    worker.postMessage({ method, parameters } satisfies SqlRequest);
    return readResult();
  }

  return {
    execute: (sql, parameters) => callMethod('execute', sql, parameters),
    executeStatements: (statements) => callMethod('executeStatements', statements),
    executeScript: (sql) => callMethod('executeScript', sql),
    async close() {
      await callMethod('close');
      await worker.terminate();
    },
  };
}
