export const WORLD_FILE = 'world.mbtiles';

/** A tile's grid is 76 m here, finer than the coast data; maps zoom on past it. */
export const WORLD_MAX_ZOOM = 7;

export const WORLD_CREDIT = 'Natural Earth · GeoNames';
