import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createNativeAdapters } from './platform/native/createNativeAdapters';

// The splash screen stays until the database is open.
void preventAutoHideAsync();

const platform = createNativeAdapters();
registerRootComponent(() => createElement(App, { platform }));
