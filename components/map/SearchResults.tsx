import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapSearch } from '../../hooks/map/useMapSearch';
import { useSearchResults } from '../../hooks/map/useSearchResults';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatCoordinates } from '../../utils/coordinates';
import { DividedList } from '../ui/DividedList';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { WaypointRow } from '../waypoint/WaypointRow';
import { MapCard } from './MapCard';

interface SearchResultsProps {
  search: MapSearch;
}

export function SearchResults({ search }: SearchResultsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const matches = useSearchResults()?.waypoints;
  const { coordinates } = search;

  if (coordinates) {
    return (
      <MapCard>
        <DividedList>
          <Row
            icon="place"
            title={t('map.search.goTo')}
            subtitle={formatCoordinates(coordinates)}
            onPress={search.submit}
          />
          <Row
            icon="add-location-alt"
            title={t('map.search.addWaypoint')}
            onPress={() => {
              search.submit();
              navigation.push('WaypointEdit', { coordinates });
            }}
          />
        </DividedList>
      </MapCard>
    );
  }

  if (!matches) return null;
  return (
    <MapCard>
      {matches.length === 0 && (
        <Row
          icon="search-off"
          tone="neutral"
          title={t('map.search.noMatches')}
          subtitle={t('map.search.noMatchesHint')}
        />
      )}
      {matches.length > 1 && (
        <>
          <Row icon="zoom-out-map" title={t('map.search.showAll')} onPress={search.submit} />
          <Divider />
        </>
      )}
      {matches.map((waypoint) => (
        <WaypointRow key={waypoint.id} waypoint={waypoint} onPress={search.showWaypoint} />
      ))}
    </MapCard>
  );
}
