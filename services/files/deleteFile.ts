import { eq } from 'drizzle-orm';

import { importFiles } from '../../database/schema/files';
import { publishShapeChange } from '../overlays/publishShapeChange';
import type { ServiceContext } from '../ServiceContext';

export async function deleteFile(context: ServiceContext, fileId: string): Promise<void> {
  const [file] = await context.database.delete(importFiles).where(eq(importFiles.id, fileId)).returning();
  publishShapeChange(context.changes);
  if (file) await context.platform.files.deletePath(file.path);
}
