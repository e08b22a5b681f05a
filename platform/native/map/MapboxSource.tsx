import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo, type ReactElement } from 'react';

import type { MapLayer, MapSourceProps } from '../../map';

/** ShapeSource adds its id to its direct children, so each layer is an element and not a component of ours. */
function renderLayer(layer: MapLayer): ReactElement {
  const { id, filter } = layer;
  switch (layer.type) {
    case 'fill':
      return <FillLayer key={id} id={id} filter={filter} style={{ ...layer.layout, ...layer.paint }} />;
    case 'line':
      return <LineLayer key={id} id={id} filter={filter} style={{ ...layer.layout, ...layer.paint }} />;
    case 'circle':
      return <CircleLayer key={id} id={id} filter={filter} style={{ ...layer.layout, ...layer.paint }} />;
    case 'symbol':
      return <SymbolLayer key={id} id={id} filter={filter} style={{ ...layer.layout, ...layer.paint }} />;
  }
}

/** Memoised, because ShapeSource serialises its shape on every render. */
export const MapboxSource = memo(function MapboxSource({ id, features, layers }: MapSourceProps) {
  return (
    <ShapeSource id={id} shape={features}>
      {layers.map(renderLayer)}
    </ShapeSource>
  );
});
