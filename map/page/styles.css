@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
  background: var(--water);
  font-family: -apple-system, Roboto, sans-serif;
  -webkit-tap-highlight-color: transparent;
  user-select: none;
}

/* The preview lies under the status bar, whose text must not mix with the labels. */
.preview::after {
  content: '';
  position: fixed;
  inset: 0 0 auto;
  z-index: 500;
  height: 72px;
  background: linear-gradient(var(--background) 25%, transparent);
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
