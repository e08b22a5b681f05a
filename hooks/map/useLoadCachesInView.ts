import { useMapStore } from '../../contexts/mapStore';
import { useLiveImport } from '../sources/useLiveImport';

/** Returns null while no connected source supports live import. */
export function useLoadCachesInView(): (() => void) | null {
  const { canLoadLiveCaches, loadLiveCaches } = useLiveImport();
  if (!canLoadLiveCaches) return null;
  return () => {
    const { viewport } = useMapStore.getState();
    if (viewport) loadLiveCaches(viewport.bounds);
  };
}
