import type { IncomingFiles } from '../incomingFiles';

export function createNativeIncomingFiles(): IncomingFiles {
  return {};
}
