import { eq } from 'drizzle-orm';

import { waypoints } from '../../database/schema/waypoints';
import { t } from '../../locales/i18n';
import type { TypeImage } from '../../types/waypoint';
import { UserFacingError } from '../errors';
import { writeFormula } from '../formulas/updateFormulaPositions';
import type { ServiceContext } from '../ServiceContext';
import type { DetailService } from './detailService';
import {
  formatContext,
  type ScannedFormula,
  type ScannedPosition,
  scanDescriptions,
  type ScanResult,
} from './scanDescriptions';
import { insertUserWaypoint, readWaypoint } from './waypointWrites';

export interface ScanService {
  /** Finds the positions and formulas in both descriptions that are not yet children of the waypoint. */
  scan(waypointId: string): Promise<ScanResult>;
  addChildren(waypointId: string, matches: (ScannedPosition | ScannedFormula)[]): Promise<void>;
}

const PARKING_WORDS =
  /\b(?:parking|car park|park (?:at|near|here)|the car|parken|parkplatz|parkeren|parkeerplaats)\b/i;
const FINAL_WORDS = /\b(?:finale?|bonus|cache is|cache lies)\b/i;
const STAGE_LABEL = /\b(?:stage|station|waypoint|wp) ?(\d{1,3})\b(?!.*\b(?:stage|station|waypoint|wp) ?\d)/i;

/** Names a child after the words before its match, or else by its number among the children. */
function describeChild(context: string, childNumber: number): { name: string; typeImage: TypeImage } {
  const stageNumber = STAGE_LABEL.exec(context)?.[1];
  if (FINAL_WORDS.test(context)) return { name: t('common.types.final'), typeImage: 'final' };
  if (stageNumber) return { name: t('scan.stageName', { number: stageNumber }), typeImage: 'question' };
  if (PARKING_WORDS.test(context)) return { name: t('common.types.parking'), typeImage: 'parking' };
  return { name: t('scan.waypointName', { number: childNumber }), typeImage: 'reference' };
}

export function createScanService(
  { runTransaction, changes, platform }: ServiceContext,
  details: DetailService,
): ScanService {
  return {
    async scan(waypointId) {
      const detail = await details.get(waypointId);
      if (!detail) throw new UserFacingError(t('detail.deleted.title'));
      return scanDescriptions(detail);
    },

    async addChildren(waypointId, matches) {
      await runTransaction(async (transaction) => {
        const parent = await readWaypoint(transaction, waypointId);
        const childCount = await transaction.$count(waypoints, eq(waypoints.parentId, waypointId));
        for (const [index, match] of matches.entries()) {
          const id = platform.createUuid();
          await insertUserWaypoint(transaction, {
            id,
            parent,
            ...describeChild(match.context.before, childCount + index + 1),
            coordinates: 'coordinates' in match ? match.coordinates : null,
            description: formatContext(match.context),
          });
          if ('formula' in match) await writeFormula(transaction, id, match.formula);
        }
      });
      changes.publish('waypoints');
    },
  };
}
