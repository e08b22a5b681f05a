import path from 'node:path';

import { createTemporaryDirectory, getFixturePath, writeTemporaryFile } from '../../tests/support/services';
import { runExportCommand } from './exportCommand';
import { runImportCommand } from './importCommand';

const FIXTURE_PATH = getFixturePath('three-caches.gpx');

async function captureOutput(runCommand) {
  const consoleLog = jest.spyOn(console, 'log').mockImplementation();
  const exitCode = await runCommand();
  const output = JSON.parse(consoleLog.mock.calls[0][0]);
  consoleLog.mockRestore();
  return { exitCode, output };
}

test('import prints the jobs, waypoints and overlays', async () => {
  const kmlPath = writeTemporaryFile(
    'a.kml',
    '<kml><Placemark><Point><coordinates>4,52</coordinates></Point></Placemark></kml>',
  );
  expect(await captureOutput(() => runImportCommand([FIXTURE_PATH, kmlPath], false))).toMatchObject({
    exitCode: 0,
    output: {
      jobs: [{ state: 'done', added: 3 }, { state: 'done' }],
      waypoints: [{ code: 'GC1AAAA', logCount: 2 }, { code: 'GC1BBBB' }, { code: 'GC1CCCC' }],
      overlays: [{ pointCount: 1, lineCount: 0, polygonCount: 0, holeCount: 0 }],
    },
  });
});

test('import --summary prints only the jobs, and exits 1 when one failed', async () => {
  expect(await captureOutput(() => runImportCommand([writeTemporaryFile('a.gpx', 'text')], true))).toEqual({
    exitCode: 1,
    output: { jobs: [{ state: 'failed', added: 0, updated: 0, failed: 0, error: 'Not a GPX file.' }] },
  });
});

test('export writes a file that imports to the same waypoints', async () => {
  const outputPath = path.join(createTemporaryDirectory(), 'export.gpx');
  await captureOutput(() => runExportCommand(outputPath, [FIXTURE_PATH]));
  expect(await captureOutput(() => runImportCommand([outputPath], false))).toEqual(
    await captureOutput(() => runImportCommand([FIXTURE_PATH], false)),
  );
});
