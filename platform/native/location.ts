import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { normalizeBearing } from '../../utils/geodesy';
import type { LocationProvider } from '../location';

const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Declining Android's prompt for network location would reject the watch, although GPS alone works.
  mayShowUserSettingsDialog: false,
};

/** The value of trueHeading until the system knows the magnetic declination. */
const UNKNOWN_HEADING = -1;

export function createNativeLocation(): LocationProvider {
  return {
    async getAccess() {
      // iOS reports the permission as denied while location services are off, so they are checked first.
      if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
      const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
      if (granted) return 'granted';
      // Android reports an expired "Only this time" grant as denied, although it would prompt again.
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await Location.requestForegroundPermissionsAsync();
    },

    async watchPosition(listener, onError) {
      const subscription = await Location.watchPositionAsync(
        POSITION_OPTIONS,
        ({ coords }) =>
          listener({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy ?? 0 }),
        onError,
      );
      return () => subscription.remove();
    },

    async watchHeading(listener) {
      const subscription = await Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        // Android adds the declination without wrapping, so trueHeading can be negative.
        listener(normalizeBearing(trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading)),
      );
      return () => subscription.remove();
    },

    async openServiceSettings() {
      if (Platform.OS === 'android') await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
      else await openSettings();
    },
  };
}
