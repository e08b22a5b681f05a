import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Waypoint } from '../../database/schema/waypoints';
import { useWaypointDetail } from '../../hooks/detail/useWaypointDetail';
import { useTarget } from '../../hooks/map/useTarget';
import { useExternalNavigation } from '../../hooks/navigation/useExternalNavigation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getDisplayCoordinates, getDisplayName } from '../../services/waypoints/derivedColumns';
import { NextTargetOffer } from '../log/NextTargetOffer';
import { QuickLogButtons } from '../log/QuickLogButtons';
import { LocationBanner } from '../map/LocationBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { HintCard } from '../waypoint/HintCard';
import { CompassGuidance } from './CompassGuidance';

interface TargetCompassProps {
  target: Waypoint;
}

export function TargetCompass({ target }: TargetCompassProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { removeTarget } = useTarget();
  const navigateExternally = useExternalNavigation();
  // A stage or a final is logged, and has its hint, under its cache.
  const cache = useWaypointDetail(target.parentId ?? target.id).data;
  const name = getDisplayName(target);
  const destination = getDisplayCoordinates(target);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen
      title={name}
      menuItems={[
        {
          title: t('compass.details'),
          icon: 'description',
          onPress: () => navigation.push('WaypointDetail', { waypointId: target.id }),
        },
        destination && {
          title: t('compass.navigate'),
          icon: 'directions',
          onPress: () => navigateExternally(destination, name),
        },
        { title: t('compass.removeTarget'), icon: 'near-me-disabled', onPress: removeTarget },
      ]}
      footer={
        cache?.waypoint.kind === 'cache' &&
        (cache.waypoint.found ? (
          <Button
            title={t('compass.removeTarget')}
            icon="near-me-disabled"
            variant="secondary"
            onPress={removeTarget}
          />
        ) : (
          <QuickLogButtons waypointId={cache.waypoint.id} />
        ))
      }
    >
      <ScrollContent>
        <NextTargetOffer />
        {destination ? (
          <LocationBanner />
        ) : (
          <Banner icon="wrong-location" message={t('compass.noCoordinates')} />
        )}
        <CompassGuidance destination={destination} />
        {cache?.details.hint ? <HintCard hint={cache.details.hint} /> : null}
      </ScrollContent>
    </Screen>
  );
}
