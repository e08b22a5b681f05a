import { getSelectedMapStyle, listMapStyles, type MapStyle } from '../../services/map/mapStyles';
import { useSettings, useUpdateSettings } from '../useSettings';

export interface MapStyleChoice {
  mapStyles: MapStyle[];
  selectedStyle: MapStyle;
  selectStyle(id: string): void;
}

export function useMapStyles(): MapStyleChoice {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return {
    mapStyles: listMapStyles(settings.tileServers),
    selectedStyle: getSelectedMapStyle(settings),
    selectStyle: (mapProvider) => updateSettings({ mapProvider }),
  };
}
