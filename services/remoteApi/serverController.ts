import { Mutex } from 'async-mutex';

import { reportError } from '../errors';
import type { ServiceContext, StopCallback } from '../ServiceContext';
import { readSettings } from '../settings/settingsService';
import { type HttpServer, type RequestHandler, startHttpServer } from './httpServer';

export type ServerState = 'stopped' | 'listening' | 'portInUse' | 'failed';

export interface ServerController {
  /** Waits for a start or a stop that is in progress. */
  getState(): Promise<ServerState>;
  /** Starts, moves or stops the server to match the settings and the foreground state. */
  synchronize(): Promise<void>;
  start(): Promise<StopCallback>;
}

/** Android and Node name the errno. iOS gives only its description. */
const PORT_IN_USE_PATTERN = /EADDRINUSE|address already in use/i;

export function createServerController(
  { database, platform, changes }: ServiceContext,
  handleRequest: RequestHandler,
): ServerController {
  const mutex = new Mutex();
  let running: { port: number; server: HttpServer } | null = null;
  let state: ServerState = 'stopped';

  function setState(newState: ServerState): void {
    if (newState === state) return;
    state = newState;
    changes.publish('remoteApi');
  }

  async function stopServer(newState: ServerState): Promise<void> {
    await running?.server.close();
    running = null;
    setState(newState);
  }

  function handleListenerError(error: Error): void {
    reportError(error);
    void mutex.runExclusive(() => stopServer('failed'));
  }

  async function applySettings(): Promise<void> {
    // The foreground state is read first, because a long transaction would delay readSettings.
    if (!platform.foreground.isForeground()) return stopServer('stopped');
    const { remoteApiOn, remoteApiPort: port } = await readSettings(database);
    if (remoteApiOn && running?.port === port) return;

    await stopServer('stopped');
    if (!remoteApiOn) return;
    const options = { port, handleRequest, onError: handleListenerError };
    running = { port, server: await startHttpServer(platform.tcpServer, options) };
    setState('listening');
  }

  function synchronize(): Promise<void> {
    return mutex.runExclusive(() =>
      applySettings().catch((error: unknown) => {
        const isPortInUse = PORT_IN_USE_PATTERN.test(String(error));
        if (!isPortInUse) reportError(error);
        return stopServer(isPortInUse ? 'portInUse' : 'failed');
      }),
    );
  }

  return {
    getState: () => mutex.runExclusive(() => state),
    synchronize,

    async start() {
      const subscriptions = [
        platform.foreground.subscribe(() => void synchronize()),
        // The address changes with the network.
        platform.connectivity.subscribe(() => changes.publish('remoteApi')),
        changes.subscribe((topics) => {
          if (topics.includes('settings')) void synchronize();
        }),
      ];
      void synchronize();
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        return mutex.runExclusive(() => stopServer('stopped'));
      };
    },
  };
}
