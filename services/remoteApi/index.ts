import type { ServiceContext } from '../ServiceContext';

export interface RemoteApiServices {}

export function createRemoteApiServices(context: ServiceContext): RemoteApiServices {
  return {};
}
