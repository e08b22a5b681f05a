import type { Services } from '../../services/startServices';
import type { ShapeCounts } from '../../types/overlay';
import { getExitCode, importFiles, withTemporaryServices } from './importFiles';
import { readWaypointSummaries } from './waypointSummaries';

async function countOverlayShapes(services: Services): Promise<ShapeCounts[]> {
  const files = (await services.files.list()).filter(({ kind }) => kind === 'kml').reverse();
  return Promise.all(files.map(({ id }) => services.overlays.countShapes(id)));
}

export function runImportCommand(filePaths: string[], isSummary: boolean): Promise<number> {
  return withTemporaryServices(async (services) => {
    const jobs = await importFiles(services, filePaths);
    const content = !isSummary && {
      waypoints: await readWaypointSummaries(services.context.database),
      overlays: await countOverlayShapes(services),
    };
    console.log(JSON.stringify({ jobs, ...content }, null, 2));
    return getExitCode(jobs);
  });
}
