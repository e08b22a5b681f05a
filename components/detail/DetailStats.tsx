import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Waypoint } from '../../database/schema/waypoints';
import { getDisplayCoordinates } from '../../services/waypoints/derivedColumns';
import { formatCount } from '../../utils/formatting';
import { Stats } from '../ui/Stats';
import { LiveDistance } from './LiveDistance';

interface DetailStatsProps {
  waypoint: Waypoint;
}

export function DetailStats({ waypoint }: DetailStatsProps): ReactElement {
  const { t } = useTranslation();
  const { difficulty, terrain, size, favouritePoints } = waypoint;
  const items = [
    {
      label: t('detail.stats.distance'),
      value: <LiveDistance coordinates={getDisplayCoordinates(waypoint)} />,
    },
    { label: t('detail.stats.difficulty'), value: difficulty },
    { label: t('detail.stats.terrain'), value: terrain },
    {
      label: t('detail.stats.size'),
      value: size && t(size === 'virtual' ? 'detail.stats.noContainer' : `common.sizes.${size}`),
    },
    {
      label: t('detail.stats.favourites'),
      value: favouritePoints === null ? null : formatCount(favouritePoints),
    },
  ];
  return <Stats items={items.filter(({ value }) => value !== null)} />;
}
