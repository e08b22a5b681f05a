import { EXPORT_DIRECTORY } from '../../config/export';
import { t } from '../../locales/i18n';
import type { WaypointSelection } from '../../types/filter';
import { reportError, UserFacingError } from '../errors';
import type { ServiceContext } from '../ServiceContext';
import { type FieldNotesExport, shareFieldNotes } from './fieldNotes';
import { type GpxExportOptions, writeGpx } from './gpxExport';
import { getExportPath } from './outputFiles';

export interface ExportService {
  /** Returns the number of waypoints written, children included. */
  writeGpx(selection: WaypointSelection, path: string): Promise<number>;
  /** Writes a GPX file called name and opens the share sheet. Returns the number of waypoints. */
  shareGpx(selection: WaypointSelection, name: string, options?: GpxExportOptions): Promise<number>;
  shareFieldNotes(logIds?: string[]): Promise<FieldNotesExport>;
}

export interface ExportServices {
  exports: ExportService;
}

export function createExportServices(context: ServiceContext): ExportServices {
  const { files } = context.platform;
  context.onStart(() =>
    files.deletePath(EXPORT_DIRECTORY).catch((error: unknown) => void reportError(error)),
  );

  return {
    exports: {
      writeGpx: (selection, path) => writeGpx(context, selection, path),

      async shareGpx(selection, name, options) {
        const path = getExportPath(name, 'gpx');
        const waypointCount = await writeGpx(context, selection, path, options);
        if (waypointCount === 0) throw new UserFacingError(t('export.gpx.empty'));
        await files.shareFile(path, 'application/gpx+xml');
        return waypointCount;
      },

      shareFieldNotes: (logIds) => shareFieldNotes(context, logIds),
    },
  };
}
