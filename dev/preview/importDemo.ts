import type { Services } from '../../services/startServices';
import { createDemoPocketQuery } from '../demo/demoPocketQuery';

const DEMO_FILE_NAME = 'demo-pocket-query.gpx';

/** Imports the demo pocket query as if the user had picked it, unless Files already has it. */
export async function importDemo(services: Services): Promise<void> {
  if ((await services.files.list()).some(({ name }) => name === DEMO_FILE_NAME)) return;
  const uri = URL.createObjectURL(new Blob([createDemoPocketQuery()]));
  await services.imports.importExternalFiles([{ name: DEMO_FILE_NAME, uri }]);
}
