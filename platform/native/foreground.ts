import { AppState } from 'react-native';

import type { ForegroundState } from '../device';

// iOS reports "inactive" under a permission prompt or Control Centre, while the app is still on screen.
export const nativeForeground: ForegroundState = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state !== 'background');
    });
    return () => subscription.remove();
  },
};
