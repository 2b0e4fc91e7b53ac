@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
  background: var(--water);
  font-family: system-ui, sans-serif;
  -webkit-tap-highlight-color: transparent;
  user-select: none;
}

.pin path {
  fill: var(--error);
  stroke: var(--land);
  stroke-width: 1.5;
}

.pin circle {
  fill: var(--land);
}

#map .leaflet-control-attribution {
  padding: 2px 8px;
  border-top-left-radius: 8px;
  background: var(--background);
  color: var(--secondary);
  font-size: 10px;
}

#map .leaflet-control-zoom {
  display: grid;
  gap: 8px;
  margin: 12px 18px;
  border: 0;
  box-shadow: none;
}

#map .leaflet-control-zoom a {
  width: 44px;
  height: 44px;
  border: 1px solid var(--divider);
  border-radius: 50%;
  background: var(--card);
  color: var(--primary);
  font:
    24px/44px system-ui,
    sans-serif;
}

#map .leaflet-control-zoom a:active,
#map .leaflet-control-zoom a.leaflet-disabled {
  opacity: 0.6;
}
