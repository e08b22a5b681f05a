import { text } from 'node:stream/consumers';

const USAGE = `Usage:
  cli import [--summary] FILE...   Import into an empty database and print the result as JSON
  cli export OUTPUT FILE...        Import the files and write all waypoints to OUTPUT as GPX
  cli scan                         Print the coordinates in the description on standard input`;

/** Returns the exit code. Each command loads only its own modules, which keeps start-up short. */
async function runCommand([command, ...parameters]: string[]): Promise<number> {
  if (command === 'import') {
    const isSummary = parameters[0] === '--summary';
    const filePaths = parameters.slice(isSummary ? 1 : 0);
    if (filePaths.length > 0)
      return (await import('./cli/importCommand')).runImportCommand(filePaths, isSummary);
  }
  if (command === 'export') {
    const [outputPath, ...filePaths] = parameters;
    if (outputPath && filePaths.length > 0) {
      return (await import('./cli/exportCommand')).runExportCommand(outputPath, filePaths);
    }
  }
  if (command === 'scan' && parameters.length === 0) {
    const { scanCoordinates } = await import('../utils/coordinates');
    console.log(JSON.stringify(scanCoordinates(await text(process.stdin))));
    return 0;
  }
  console.error(USAGE);
  return 2;
}

void runCommand(process.argv.slice(2)).then((exitCode) => (process.exitCode = exitCode));
