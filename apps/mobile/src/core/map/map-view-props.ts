import type { MapSpot, Point } from '@route-distance/contract';
import type { FeatureCollection } from 'geojson';
import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { ReactElement } from 'react';
import type { Camera } from './camera';

export type MapLayer =
  LineLayerSpecification | CircleLayerSpecification | SymbolLayerSpecification;

/** Enough for a line's width. More would put each edit into more tiles. */
export const TILE_BUFFER_PT = 16;

/** A view that stands on a point. Unlike a layer, it can show any script. */
export interface MapMarker {
  key: string;
  point: Point;
  view: ReactElement;
}

/** What both map adapters take. They only draw; they get no touches. */
export interface MapViewProps {
  camera: Camera;
  mapStyle: string | StyleSpecification;
  /** By id. The ids stay the same; a source is sent when its data changes. */
  sources: Readonly<Record<string, FeatureCollection>>;
  /** Drawn over the style, from the bottom up. They never change. */
  layers: readonly MapLayer[];
  markers: readonly MapMarker[];
  /** A change asks for failed tiles again. Phones do that by themselves. */
  attempt: number;
  onStyleFailed(): void;
  onTileFailed(view: MapSpot): void;
}
