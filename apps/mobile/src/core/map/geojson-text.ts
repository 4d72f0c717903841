import type { FeatureCollection } from 'geojson';

const texts = new WeakMap<object, string>();

function once<T extends object>(value: T, write: (value: T) => string) {
  if (!texts.has(value)) texts.set(value, write(value));
  return texts.get(value)!;
}

/**
 * A source as a phone's map takes it. An edit leaves most of a route's features
 * as they were, and writing them all again would be a third of its cost.
 */
export const geoJsonText = (source: FeatureCollection): string =>
  once(source, ({ features }) => {
    const parts = features.map((feature) => once(feature, JSON.stringify));
    return `{"type":"FeatureCollection","features":[${parts.join()}]}`;
  });
