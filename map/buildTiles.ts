import {deflateRawSync} from 'node:zlib';
import type {FeatureCollection} from 'geojson';
import geojsonvt from 'geojson-vt';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import range from 'lodash/range';
import {fromGeojsonVt} from 'vt-pbf';
import {type LayerName, MAX_TILE_ZOOM, type TileSet} from './tileSet';

const INDEX_OPTIONS = {maxZoom: MAX_TILE_ZOOM, tolerance: 5};

/** A tile is drawn 512 pixels wide, and so one zoom level above its own. */
function filterCities(cities: FeatureCollection, tileZoom: number): FeatureCollection {
  const features = cities.features.filter(
    ({properties}) => tileZoom === MAX_TILE_ZOOM || properties?.minZoom <= tileZoom + 1,
  );
  return {...cities, features};
}

export function buildTiles({cities, ...shapes}: Record<LayerName, FeatureCollection>): TileSet {
  const tiles: TileSet = {};
  const shapeIndexes = mapValues(shapes, layer => geojsonvt(layer, INDEX_OPTIONS));
  for (const zoom of range(MAX_TILE_ZOOM + 1)) {
    const indexes = {
      ...shapeIndexes,
      cities: geojsonvt(filterCities(cities, zoom), {...INDEX_OPTIONS, buffer: 0}),
    };
    for (const x of range(2 ** zoom)) {
      for (const y of range(2 ** zoom)) {
        const layers = pickBy(
          mapValues(indexes, index => index.getTile(zoom, x, y)),
          tile => tile?.features.length,
        );
        if (Object.keys(layers).length > 0) {
          // The declarations of vt-pbf name the index's type where it takes a tile.
          const bytes = fromGeojsonVt(layers as unknown as Parameters<typeof fromGeojsonVt>[0]);
          tiles[`${zoom}/${x}/${y}`] = deflateRawSync(bytes).toString('base64');
        }
      }
    }
  }
  return tiles;
}
