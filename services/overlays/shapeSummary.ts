import { t } from '../../locales/i18n';
import type { ShapeCounts } from '../../types/overlay';

/** For example "20 areas · 3 points". */
export function formatShapeCounts({ polygonCount, lineCount, pointCount }: ShapeCounts): string {
  return [
    polygonCount > 0 && t('overlays.polygonCount', { count: polygonCount }),
    lineCount > 0 && t('overlays.lineCount', { count: lineCount }),
    pointCount > 0 && t('overlays.pointCount', { count: pointCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}
