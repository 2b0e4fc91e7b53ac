import * as Leaflet from 'leaflet';
import {MAP_COLORS, PALETTES} from '../../core/design/tokens';
import type {MapState} from '../../core/eventMode/mapState';
import {createTileLayer} from './tileLayer';

declare global {
  interface Window {
    showMap(state: MapState): void;
    ReactNativeWebView: {postMessage(message: string): void};
  }
}

const WORLD_CENTER = {lat: 35, lng: 0};
const ZOOMS = {world: 2, region: 8, max: 10};
const PIN_SVG =
  '<svg viewBox="0 0 30 40"><path d="M15 39C9 30 2 23 2 14.5a13 13 0 0 1 26 0C28 23 21 30 15 39Z"/><circle cx="15" cy="14.5" r="5"/></svg>';

const map = Leaflet.map('map', {
  center: WORLD_CENTER,
  zoom: ZOOMS.world,
  minZoom: ZOOMS.world,
  maxZoom: ZOOMS.max,
  maxBounds: [
    [-85, -540],
    [85, 540],
  ],
  worldCopyJump: true,
  zoomControl: false,
  fadeAnimation: false,
});
map.attributionControl.setPrefix(false);

const pin = Leaflet.marker(WORLD_CENTER, {
  icon: Leaflet.divIcon({
    html: PIN_SVG,
    className: 'pin',
    iconSize: [30, 40],
    iconAnchor: [15, 39],
  }),
  interactive: false,
  keyboard: false,
});
let currentState: MapState | undefined;
let tileLayer: Leaflet.GridLayer | undefined;

function applyScheme(scheme: MapState['scheme']): void {
  for (const [name, color] of Object.entries({...PALETTES[scheme], ...MAP_COLORS[scheme]})) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
  tileLayer?.remove();
  tileLayer = createTileLayer(scheme).addTo(map);
}

function showPin({position, mode}: MapState): void {
  if (!position) {
    pin.remove();
    return;
  }
  pin.setLatLng(position).addTo(map);
  // A pin that the owner has just dropped is in view, and the map must stay under the finger.
  if (!currentState || mode === 'preview' || !map.getBounds().contains(position)) {
    map.setView(position, ZOOMS.region, {animate: false});
  }
}

map.on('click', ({latlng}) => {
  if (currentState?.mode === 'edit') {
    const {lat, lng} = latlng.wrap();
    window.ReactNativeWebView.postMessage(JSON.stringify({lat, lng}));
  }
});

window.showMap = state => {
  document.body.className = state.mode;
  showPin(state);
  if (state.scheme !== currentState?.scheme) {
    applyScheme(state.scheme);
  }
  if (!currentState && state.mode !== 'preview') {
    const {zoomIn, zoomOut} = state.labels;
    Leaflet.control
      .zoom({position: 'topright', zoomInTitle: zoomIn, zoomOutTitle: zoomOut})
      .addTo(map);
  }
  currentState = state;
};
