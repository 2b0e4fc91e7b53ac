import {inflateSync} from 'fflate';
import type {GridLayer} from 'leaflet';
import {PMTiles, type RangeResponse} from 'pmtiles';
import {
  CenteredTextSymbolizer,
  leafletLayer,
  LineSymbolizer,
  Padding,
  PolygonSymbolizer,
} from 'protomaps-leaflet';
import {MAP_COLORS, PALETTES} from '../../core/design/tokens';
import type {MapState} from '../../core/eventMode/mapState';
import {MAX_TILE_ZOOM, type TileSet} from '../tileSet';

const ATTRIBUTION = 'Natural Earth · GeoNames (CC BY 4.0)';
const LABEL_PADDING = 11;
/** A city is drawn as a major one this many zoom levels after its label first shows. */
const MAJOR_CITY_ZOOM_DISTANCE = 3;

/** Serves the page's own tiles, because a page from `file://` cannot fetch an archive. */
class EmbeddedTiles extends PMTiles {
  private readonly tiles: TileSet = JSON.parse(document.getElementById('tiles')?.textContent ?? '');

  override async getZxy(zoom: number, x: number, y: number): Promise<RangeResponse | undefined> {
    const base64 = this.tiles[`${zoom}/${x}/${y}`];
    if (!base64) {
      return undefined;
    }
    const bytes = inflateSync(Uint8Array.from(atob(base64), character => character.charCodeAt(0)));
    return {data: bytes.slice().buffer};
  }
}

const embeddedTiles = new EmbeddedTiles('embedded');

export function createTileLayer(scheme: MapState['scheme']): GridLayer {
  const {land, water, border} = MAP_COLORS[scheme];
  const {text, secondary} = PALETTES[scheme];
  const isMajorCity = (zoom: number, minZoom: unknown): boolean =>
    zoom - Number(minZoom) >= MAJOR_CITY_ZOOM_DISTANCE;

  const layer = leafletLayer({
    url: embeddedTiles,
    maxDataZoom: MAX_TILE_ZOOM,
    attribution: ATTRIBUTION,
    backgroundColor: water,
    paintRules: [
      {dataLayer: 'land', symbolizer: new PolygonSymbolizer({fill: land})},
      {dataLayer: 'lakes', symbolizer: new PolygonSymbolizer({fill: water})},
      {dataLayer: 'rivers', minzoom: 4, symbolizer: new LineSymbolizer({color: water, width: 1.5})},
      {dataLayer: 'borders', symbolizer: new LineSymbolizer({color: border, width: 1})},
    ],
    labelRules: [
      {
        dataLayer: 'cities',
        filter: (zoom, city) => Number(city.props.minZoom) <= zoom,
        sort: (a, b) => Number(a.minZoom) - Number(b.minZoom),
        symbolizer: new Padding(
          LABEL_PADDING,
          new CenteredTextSymbolizer({
            font: (zoom, city) =>
              `${isMajorCity(zoom, city?.props.minZoom) ? '600 14px' : '400 12px'} -apple-system, Roboto, sans-serif`,
            fill: (zoom, city) => (isMajorCity(zoom, city?.props.minZoom) ? text : secondary),
            stroke: land,
            width: 1.5,
          }),
        ),
      },
    ],
  });
  // The library extends Leaflet's `GridLayer` through an untyped global.
  return layer as unknown as GridLayer;
}
