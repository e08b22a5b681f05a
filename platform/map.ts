import type {
  CircleLayerStyle,
  FillLayer,
  FillLayerStyle,
  LineLayerStyle,
  SymbolLayerStyle,
} from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import type { ComponentProps, ComponentType, ReactNode, Ref } from 'react';
import type { ImageRequireSource } from 'react-native';

import type { Coordinates } from '../types/geo';
import type { MapCamera } from '../types/map';

type FilterExpression = ComponentProps<typeof FillLayer>['filter'];

interface LayerOf<Type, Style> {
  id: string;
  type: Type;
  filter?: FilterExpression;
  layout?: Style;
  paint?: Style;
}

/** A layer of the Mapbox style specification, with property names in camel case. */
export type MapLayer =
  | LayerOf<'fill', FillLayerStyle>
  | LayerOf<'line', LineLayerStyle>
  | LayerOf<'circle', CircleLayerStyle>
  | LayerOf<'symbol', SymbolLayerStyle>;

export interface MapSourceProps {
  id: string;
  features: FeatureCollection;
  layers: MapLayer[];
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera, durationMs: number): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  mapStyle: { url: string } | { json: string };
  initialCamera: MapCamera;
  /** By the names that symbol layers use. */
  images: Record<string, ImageRequireSource>;
  /** The distance of the wordmark and the attribution from the bottom edge, in points. */
  attributionBottom: number;
  /** Called for each frame of a movement. */
  onCameraChange: (camera: MapCamera, isGesture: boolean) => void;
  onPress: (coordinates: Coordinates) => void;
  onLongPress: (coordinates: Coordinates) => void;
  onStyleLoad: () => void;
  /** Called when the style fails to load, and also for a failed tile. */
  onLoadError: () => void;
  /** MapSource elements, bottom first. Layers stack in the order of mounting, so keep all of them mounted. */
  children: ReactNode;
}

export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  MapSource: ComponentType<MapSourceProps>;
}

export interface MapAdapter {
  /** Resolves when the components can be mounted, or to null in a build that has no access token. */
  loadComponents(): Promise<MapComponents | null>;
}
