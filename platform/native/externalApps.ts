import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings, openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { ExternalApps } from '../device';

/** Opens the other app in its own task. Without it, startActivityAsync stays pending until that app closes. */
const FLAG_ACTIVITY_NEW_TASK = 0x10000000;

function launchUrl(url: string): Promise<unknown> {
  return Platform.OS === 'android'
    ? startActivityAsync('android.intent.action.VIEW', { data: url, flags: FLAG_ACTIVITY_NEW_TASK })
    : openURL(url);
}

export const nativeExternalApps: ExternalApps = {
  operatingSystem: Platform.OS === 'android' ? 'android' : 'ios',
  // Both systems reject when no app handles the URL. Unlike canOpenURL, that needs no declared queries.
  openUrl: (url) =>
    launchUrl(url).then(
      () => true,
      () => false,
    ),
  openSystemSettings: openSettings,
  shareText: async (message) => void (await Share.share({ message })),
};
