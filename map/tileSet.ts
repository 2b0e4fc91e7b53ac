/** The source data has no more detail than tiles of this zoom hold. The page enlarges them. */
export const MAX_TILE_ZOOM = 5;

/** Deflated vector tiles in base64, by `z/x/y`. A tile of open sea is missing. */
export type TileSet = Record<string, string>;

export type LayerName = 'land' | 'lakes' | 'rivers' | 'borders' | 'cities';
