import { desc, eq } from 'drizzle-orm';

import { type ImportFile, importFiles } from '../../database/schema/files';
import { type Overlay, overlays } from '../../database/schema/overlays';
import type { ServiceContext } from '../ServiceContext';
import { deleteFile } from './deleteFile';

export interface StoredFile extends ImportFile {
  /** The shapes of a KML file, or the tracks and routes of a GPX file. */
  overlay: Overlay | null;
}

export interface FileServices {
  files: {
    /** Most recently imported first. */
    list(): Promise<StoredFile[]>;
    setEnabled(fileId: string, enabled: boolean): Promise<void>;
    /** Deletes the stored copy and its overlay. Its waypoints stay. */
    delete(fileId: string): Promise<void>;
  };
}

export function createFileServices(context: ServiceContext): FileServices {
  const { database, changes } = context;
  return {
    files: {
      async list() {
        const rows = await database
          .select({ file: importFiles, overlay: overlays })
          .from(importFiles)
          .leftJoin(overlays, eq(overlays.fileId, importFiles.id))
          .orderBy(desc(importFiles.importedAt), importFiles.name);
        return rows.map(({ file, overlay }) => ({ ...file, overlay }));
      },

      async setEnabled(fileId, enabled) {
        await database.update(importFiles).set({ enabled }).where(eq(importFiles.id, fileId));
        changes.publish('files', 'overlays');
      },

      delete: (fileId) => deleteFile(context, fileId),
    },
  };
}
