import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const PORTS = { metro: 8081, preview: 8082, server: 8000, smtp: 1025, mailInbox: 1080 };

if (existsSync('.env')) process.loadEnvFile('.env');

/** A phone reaches the server only when LAN_ADDRESS is set. Otherwise it listens on loopback. */
const lanAddress = process.env.LAN_ADDRESS || undefined;
const serverUrl = `http://${lanAddress ?? 'localhost'}:${PORTS.server}`;

/** Returns why the server cannot start, or null. */
function findServerProblem(): string | null {
  if (spawnSync(PYTHON_PATH, ['-c', 'import uvicorn']).status !== 0)
    return 'its packages are not installed (see "Run" in README.md)';
  if (!process.env.DATABASE_URL) return 'DATABASE_URL is not set (see .env.example)';
  return null;
}

/** The project uses none of Expo's hosted services, so its command line needs no network. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const appCommands: ConcurrentlyCommandInput[] = [
  {
    name: 'phone',
    command: `expo start --dev-client --port ${PORTS.metro}`,
    env: { ...EXPO_ENVIRONMENT, DEVELOPMENT_API_URL: serverUrl },
  },
  {
    name: 'preview',
    command: `expo start dev --web --port ${PORTS.preview}`,
    env: { ...EXPO_ENVIRONMENT, BROWSER: 'none' },
  },
];

const serverCommands: ConcurrentlyCommandInput[] = [
  { name: 'mail', command: `maildev --ip 127.0.0.1 --smtp ${PORTS.smtp} --web ${PORTS.mailInbox} --silent` },
  {
    name: 'server',
    command: '.venv/bin/python -m dev',
    cwd: SERVER_DIRECTORY,
    env: lanAddress ? { DEV_HOST: '0.0.0.0', PUBLIC_HOST: lanAddress } : {},
  },
];

const serverProblem = findServerProblem();
console.log(`Browser preview   http://localhost:${PORTS.preview} (add /?demo for sample caches)`);
console.log(`Metro for phones  http://${lanAddress ?? 'localhost'}:${PORTS.metro}`);
if (serverProblem) {
  console.log(`The server is not started: ${serverProblem}.`);
} else {
  console.log(`Server            ${serverUrl}`);
  console.log(`Sign-in mail      http://127.0.0.1:${PORTS.mailInbox}`);
}

concurrently([...appCommands, ...(serverProblem ? [] : serverCommands)], {
  prefixColors: ['auto'],
}).result.catch(() => {
  process.exitCode = 1;
});
