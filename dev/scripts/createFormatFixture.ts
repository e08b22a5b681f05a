// Writes a database and a backup of the current format, which the tests of later releases must still open.
// Run it once for each released schema version: npx tsx dev/scripts/createFormatFixture.ts
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { DATABASE_FILE_NAME } from '../../config/storage';
import { MIGRATIONS } from '../../database/migrations.generated';
import { writeBackup } from '../../services/backup/writeBackup';
import { startServices } from '../../services/startServices';
import { createNodeAdapters } from '../node/createNodeAdapters';
import { insertFormatFixtureRows } from './formatFixtureRows';

const BACKUP_FILE_NAME = 'backup.findline';
const OUTPUT_DIRECTORY = path.join(__dirname, `../../tests/fixtures/formats/v${MIGRATIONS.length}`);

async function createFormatFixture(): Promise<void> {
  const storageDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'findline-'));
  const services = await startServices(createNodeAdapters(storageDirectory));
  await insertFormatFixtureRows(services);
  await writeBackup(services.context, BACKUP_FILE_NAME, new Date('2026-05-03T09:00:00Z'));
  // Closing the database moves the write-ahead log into its file.
  await services.stop();

  for (const fileName of [DATABASE_FILE_NAME, BACKUP_FILE_NAME]) {
    fs.cpSync(path.join(storageDirectory, fileName), path.join(OUTPUT_DIRECTORY, fileName));
  }
  fs.rmSync(storageDirectory, { recursive: true });
  console.log(`Wrote ${path.relative(process.cwd(), OUTPUT_DIRECTORY)}`);
}

void createFormatFixture();
