import { useTranslation } from 'react-i18next';

import type { WaypointDetail } from '../../services/detail/detailService';
import { useGpxExport } from '../export/useGpxExport';
import type { MenuItems } from '../menuItems';
import { useLiveImport } from '../sources/useLiveImport';
import { useAppNavigation } from '../useAppNavigation';
import { useDeleteWaypoints } from '../waypoints/useDeleteWaypoints';
import { useShareWaypoint } from './useShareWaypoint';

/** The local menu of Waypoint detail, for the screen's header and the More action. */
export function useDetailMenuItems(
  detail: WaypointDetail | null | undefined,
  onDeleted: () => void,
): MenuItems {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shareWaypoint = useShareWaypoint();
  const exportGpx = useGpxExport();
  const { canRefresh, refreshWaypoint } = useLiveImport();
  const deleteWaypoints = useDeleteWaypoints();
  if (!detail) return [];

  const { id, kind, sourceId, displayLat } = detail.waypoint;
  const cache = detail.parent ?? detail.waypoint;
  return [
    displayLat !== null && {
      title: t('detail.actions.showOnMap'),
      icon: 'map',
      onPress: () => navigation.showMap({ waypointId: id }),
    },
    kind !== 'child' && {
      title: t('detail.actions.addChild'),
      icon: 'add-location-alt',
      onPress: () => navigation.push('WaypointEdit', { parentId: id }),
    },
    kind !== 'child' && {
      title: t('detail.actions.addFormula'),
      icon: 'functions',
      onPress: () => navigation.push('Formula', { parentId: id }),
    },
    {
      title: t('detail.actions.project'),
      icon: 'north-east',
      onPress: () => navigation.push('Projection', { waypointId: id }),
    },
    kind === 'cache' &&
      canRefresh(sourceId) && {
        title: t('detail.actions.refresh'),
        icon: 'refresh',
        onPress: () => refreshWaypoint(id),
      },
    { title: t('detail.actions.share'), icon: 'share', onPress: () => shareWaypoint(detail) },
    {
      title: t('detail.actions.exportGpx'),
      icon: 'file-upload',
      onPress: () => exportGpx({ waypointIds: [cache.id] }, cache.code),
    },
    {
      title: t('common.actions.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => deleteWaypoints({ waypointIds: [id] }, onDeleted),
    },
  ];
}
