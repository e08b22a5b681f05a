import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Reads the source maps of `expo export --source-maps`, and fails when a bundle holds development code.
const DEVELOPMENT_SOURCE = /^\/(dev|tests)\/|\/node_modules\/(maplibre-gl|react-native-web|better-sqlite3)\//;

const exportDirectory = process.argv[2];
if (!exportDirectory) throw new Error('usage: checkPhoneBundles.ts EXPORT_DIRECTORY');

for (const platform of ['android', 'ios']) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.hbc.map'));
  if (!mapName) throw new Error(`${bundleDirectory} has no source map of Hermes bytecode`);

  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, mapName), 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes('/App.tsx')) throw new Error(`sources of ${mapName} must include /App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`the ${platform} bundle holds ${developmentSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
