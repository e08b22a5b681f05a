import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../App';
import { navigationRef } from '../contexts/navigationRef';
import type { Services } from '../services/startServices';
import { createFakeBackend } from './fakeBackend';
import { createPreviewAdapters } from './preview/createPreviewAdapters';
import { setDatabaseMode } from './preview/switchableSqlDriver';

const apiUrl = new URLSearchParams(location.search).get('api') ?? 'http://localhost:8000';
// `?api=fake` replaces the server with the in-memory backend, and `?api=none` is a build with no server.
const fakeBackend = apiUrl === 'fake' ? createFakeBackend() : null;
const platform = {
  ...createPreviewAdapters(apiUrl),
  ...(apiUrl === 'none' && { backend: null }),
  ...(fakeBackend && {
    backend: { adapter: fakeBackend.adapter },
    authenticationBrowser: fakeBackend.authenticationBrowser,
  }),
};

/** `window.findline` lets the browser's console and the screenshot scripts reach the running app. */
function exposeApp(services: Services): void {
  Object.assign(window, { findline: { services, platform, fakeBackend, navigationRef, setDatabaseMode } });
}

function Preview(): ReactElement {
  return <App platform={platform} onReady={exposeApp} />;
}

registerRootComponent(Preview);
