import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../App';
import { navigationRef } from '../contexts/navigationRef';
import type { Services } from '../services/startServices';
import { createPreviewAdapters } from './preview/createPreviewAdapters';
import { setDatabaseMode } from './preview/switchableSqlDriver';

const apiUrl = new URLSearchParams(location.search).get('api') ?? 'http://localhost:8000';
const platform = createPreviewAdapters({ baseURL: apiUrl });

/** `window.findline` lets the browser's console and the screenshot scripts reach the running app. */
function exposeApp(services: Services): void {
  Object.assign(window, { findline: { services, platform, navigationRef, setDatabaseMode } });
}

function Preview(): ReactElement {
  return <App platform={platform} onReady={exposeApp} />;
}

registerRootComponent(Preview);
