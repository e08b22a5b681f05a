import { type SQL, sql } from 'drizzle-orm';

import type { WaypointFilter } from '../../types/filter';
import type { ServiceContext } from '../ServiceContext';

export async function buildFilterCondition(context: ServiceContext, filter: WaypointFilter): Promise<SQL> {
  return sql`parent_id is null`;
}
