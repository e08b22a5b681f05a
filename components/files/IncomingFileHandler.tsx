import { useIncomingFiles } from '../../hooks/files/useIncomingFiles';

/** Mount it once, inside the navigation container. */
export function IncomingFileHandler(): null {
  useIncomingFiles();
  return null;
}
