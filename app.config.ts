import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'org.findline.app';
const BRAND_COLOUR = '#007AFF';

const FILE_TYPES = [
  {
    extension: 'gpx',
    identifier: 'com.topografix.gpx',
    parent: 'public.xml',
    mimeType: 'application/gpx+xml',
  },
  {
    extension: 'kml',
    identifier: 'com.google.earth.kml',
    parent: 'public.xml',
    mimeType: 'application/vnd.google-earth.kml+xml',
  },
  {
    extension: 'kmz',
    identifier: 'com.google.earth.kmz',
    parent: 'public.zip-archive',
    mimeType: 'application/vnd.google-earth.kmz',
  },
];

/** Android has no MIME type for GPX, so mail apps and browsers label such a file with one of these. */
const GENERIC_MIME_TYPES = [
  'application/gpx',
  'application/xml',
  'text/xml',
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

/** Android's ".*" stops at the first dot and does not backtrack, so each number of dots needs a pattern. */
function buildPathPatterns(extension: string): { pathPattern: string }[] {
  return [1, 2, 3, 4].map((dotCount) => ({ pathPattern: '.*\\\\.'.repeat(dotCount) + extension }));
}

/** Only `npm run dev` sets DEVELOPMENT_API_URL. Every other build talks to its server over HTTPS. */
function getApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL;
  if (apiUrl && !apiUrl.startsWith('https://'))
    throw new Error(`API_URL must start with https://, got ${apiUrl}`);
  return apiUrl || process.env.DEVELOPMENT_API_URL || undefined;
}

/** The token is readable in the installed app, so a secret token (sk.) is refused. */
function getMapboxAccessToken(): string | undefined {
  const token = process.env.MAPBOX_ACCESS_TOKEN;
  if (token && !token.startsWith('pk.'))
    throw new Error('MAPBOX_ACCESS_TOKEN must be a public token, which starts with "pk."');
  return token || undefined;
}

const config: ExpoConfig = {
  name: 'Findline',
  slug: 'findline',
  version,
  scheme: 'findline',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'When you switch on the remote API, scripts on your network can read your waypoints.',
      // HTTPS only, except for the development server and Metro on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Caches and map overlays',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [...FILE_TYPES.map(({ identifier }) => identifier), 'public.zip-archive'],
        },
      ],
      UTImportedTypeDeclarations: FILE_TYPES.map(({ extension, identifier, parent, mimeType }) => ({
        UTTypeIdentifier: identifier,
        UTTypeDescription: `${extension.toUpperCase()} file`,
        UTTypeConformsTo: [parent],
        UTTypeTagSpecification: { 'public.filename-extension': [extension], 'public.mime-type': [mimeType] },
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOUR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // react-native-tcp-socket needs it only to choose an interface for a client socket.
      'android.permission.CHANGE_NETWORK_STATE',
      // expo-secure-store brings these through androidx.biometric. No stored value requires authentication.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT', 'BROWSABLE'],
        data: [
          { scheme: 'content' },
          ...[...FILE_TYPES.map(({ mimeType }) => mimeType), ...GENERIC_MIME_TYPES].map((mimeType) => ({
            mimeType,
          })),
        ],
      },
      {
        action: 'VIEW',
        category: ['DEFAULT', 'BROWSABLE'],
        data: [
          { scheme: 'content', host: '*', mimeType: '*/*' },
          ...FILE_TYPES.flatMap(({ extension }) => buildPathPatterns(extension)),
        ],
      },
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Findline shows where you are on the map, and the way and distance to each cache.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#1C1C1E' },
      },
    ],
  ],
  extra: { apiUrl: getApiUrl(), mapboxAccessToken: getMapboxAccessToken() },
};

export default config;
