import type { ServiceContext } from '../ServiceContext';
import { readSettings } from '../settings/settingsService';
import { createAccessTokenStore } from './accessToken';
import { createRequestHandler } from './requestHandler';
import { createServerController, type ServerState } from './serverController';

export interface RemoteApiStatus {
  state: ServerState;
  /** null when the device is on no local network. */
  baseUrl: string | null;
  token: string;
}

export interface RemoteApiService {
  getStatus(): Promise<RemoteApiStatus>;
  replaceToken(): Promise<void>;
  /** Tries to listen again after the state `portInUse` or `failed`. */
  retry(): Promise<void>;
}

export interface RemoteApiServices {
  remoteApi: RemoteApiService;
}

export function createRemoteApiServices(context: ServiceContext): RemoteApiServices {
  const tokens = createAccessTokenStore(context);
  const controller = createServerController(context, createRequestHandler(context, tokens));
  context.onStart(controller.start);

  return {
    remoteApi: {
      async getStatus() {
        const state = await controller.getState();
        const address = await context.platform.tcpServer.getLocalAddress();
        const { remoteApiPort } = await readSettings(context.database);
        return {
          state,
          baseUrl: address && `http://${address}:${remoteApiPort}`,
          token: await tokens.getToken(),
        };
      },
      replaceToken: tokens.replaceToken,
      retry: controller.synchronize,
    },
  };
}
