import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NEIGHBOURHOOD_ZOOM } from '../../config/map';
import { setFollowing, useMapStore } from '../../contexts/mapStore';
import { showMessage } from '../../contexts/snackbarStore';
import { useOpenLocationSettings } from '../../hooks/location/useLocationAccess';
import { useIsLocationBlocked } from '../../hooks/location/useLocationStatus';
import { usePositionGetter } from '../../hooks/location/usePosition';
import type { CameraControls } from '../../hooks/map/useMapCamera';
import { MapButton } from './MapButton';

interface LocationButtonProps {
  camera: CameraControls;
}

export function LocationButton({ camera }: LocationButtonProps): ReactElement {
  const { t } = useTranslation();
  const getPosition = usePositionGetter();
  const openSettings = useOpenLocationSettings();
  const isBlocked = useIsLocationBlocked();
  const isFollowing = useMapStore((state) => state.isFollowing) && !isBlocked;

  function explainMissingPosition(): void {
    if (isBlocked)
      showMessage(t('map.location.required'), { title: t('map.location.settings'), onPress: openSettings });
    else showMessage(t('map.location.noFix'));
  }

  function recentre(): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    setFollowing(false);
    const position = getPosition();
    if (position) camera.centerOn(position, NEIGHBOURHOOD_ZOOM);
    else explainMissingPosition();
  }

  const availableIcon = isFollowing ? 'my-location' : 'location-searching';
  return (
    <MapButton
      role="switch"
      aria-checked={isFollowing}
      icon={isBlocked ? 'location-disabled' : availableIcon}
      label={t('map.buttons.follow')}
      isActive={isFollowing}
      accessibilityHint={t('map.buttons.followHint')}
      accessibilityActions={[{ name: 'longpress', label: t('map.buttons.recentre') }]}
      onAccessibilityAction={recentre}
      onPress={() => (isBlocked ? explainMissingPosition() : setFollowing(!isFollowing))}
      onLongPress={recentre}
    />
  );
}
