import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../App';
import { navigationRef } from '../contexts/navigationRef';
import type { Services } from '../services/startServices';
import { createFakeBackend } from './fakeBackend';
import { createPreviewAdapters } from './preview/createPreviewAdapters';
import { importDemo } from './preview/importDemo';
import { setDatabaseMode } from './preview/switchableSqlDriver';

const parameters = new URLSearchParams(location.search);
const apiUrl = parameters.get('api') ?? 'http://localhost:8000';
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

function handleReady(services: Services): void {
  // `window.findline` lets the browser's console and the screenshot scripts reach the running app.
  Object.assign(window, { findline: { services, platform, fakeBackend, navigationRef, setDatabaseMode } });
  if (parameters.has('demo')) void importDemo(services);
}

function Preview(): ReactElement {
  return <App platform={platform} onReady={handleReady} />;
}

registerRootComponent(Preview);
