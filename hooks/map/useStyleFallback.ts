import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { STYLE_TIMEOUT_MS } from '../../config/map';
import { getBlankStyle, type MapStyle } from '../../services/map/mapStyles';
import { usePlatform } from '../useServices';
import { useMapStyles } from './useMapStyles';

type LoadStatus = 'loading' | 'loaded' | 'failed';

export interface StyleFallback {
  /** The selected style, or Blank after it has failed. */
  shownStyle: MapStyle;
  failedStyle: MapStyle | null;
  handleStyleLoad(): void;
  handleLoadError(): void;
  retry(): void;
}

/** Mapbox draws no layer, not even the pins, until a style has loaded. A style that cannot load gives way to Blank. */
export function useStyleFallback(isMapMounted: boolean): StyleFallback {
  const { connectivity } = usePlatform();
  // Android pauses a map that another screen covers, so the timeout runs only while it is on top.
  const isMapVisible = useIsFocused() && isMapMounted;
  const { selectedStyle } = useMapStyles();
  const { styleUrl } = selectedStyle;
  const [load, setLoad] = useState<{ styleUrl: string | null; status: LoadStatus }>({
    styleUrl,
    status: 'loading',
  });
  if (load.styleUrl !== styleUrl) setLoad({ styleUrl, status: 'loading' });

  // Only a URL can fail: the other styles are documents that need no network.
  const status = styleUrl === null ? 'loaded' : load.status;

  useEffect(() => {
    if (status === 'failed') {
      return connectivity.subscribe((isOnline) => isOnline && setLoad({ styleUrl, status: 'loading' }));
    }
    if (status === 'loading' && isMapVisible) {
      const timer = setTimeout(() => setLoad({ styleUrl, status: 'failed' }), STYLE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [connectivity, isMapVisible, status, styleUrl]);

  /** After the style has loaded, an error concerns one tile. After it has failed, a load concerns Blank. */
  function finishLoading(result: LoadStatus): void {
    setLoad((current) => (current.status === 'loading' ? { ...current, status: result } : current));
  }

  return {
    shownStyle: status === 'failed' ? getBlankStyle() : selectedStyle,
    failedStyle: status === 'failed' ? selectedStyle : null,
    handleStyleLoad: () => finishLoading('loaded'),
    handleLoadError: () => finishLoading('failed'),
    retry: () => setLoad({ styleUrl, status: 'loading' }),
  };
}
