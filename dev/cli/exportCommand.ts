import fs from 'node:fs';
import path from 'node:path';

import { EMPTY_FILTER } from '../../types/filter';
import { getExitCode, importFiles, withTemporaryServices } from './importFiles';

const STORAGE_PATH = 'export.gpx';

export function runExportCommand(outputPath: string, filePaths: string[]): Promise<number> {
  return withTemporaryServices(async (services, storageDirectory) => {
    const jobs = await importFiles(services, filePaths);
    const waypointCount = await services.exports.writeGpx({ filter: EMPTY_FILTER }, STORAGE_PATH);
    fs.copyFileSync(path.join(storageDirectory, STORAGE_PATH), outputPath);
    console.log(JSON.stringify({ jobs, waypointCount }, null, 2));
    return getExitCode(jobs);
  });
}
