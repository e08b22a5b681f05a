import type { IncomingFiles } from '../../platform/incomingFiles';

export function createFakeIncomingFiles(): IncomingFiles {
  return {};
}
