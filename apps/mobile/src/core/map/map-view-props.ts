import type { MapSpot } from '@route-distance/contract';
import type { FeatureCollection } from 'geojson';
import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { Ref } from 'react';
import type { MapDriver } from './map-driver';

export type MapLayer =
  LineLayerSpecification | CircleLayerSpecification | SymbolLayerSpecification;

/** What both map adapters take. Rotation, pitch and double taps are off. */
export interface MapViewProps {
  ref: Ref<MapDriver>;
  mapStyle: string | StyleSpecification;
  initialCentre: MapSpot;
  /** By id. The ids stay the same; a source is sent when its data changes. */
  sources: Readonly<Record<string, FeatureCollection>>;
  /** Drawn over the style, from the bottom up. They never change. */
  layers: readonly MapLayer[];
  /** Gives the middle of the view whenever it moves. */
  onMove(centre: MapSpot): void;
  onStyleFailed(): void;
}
