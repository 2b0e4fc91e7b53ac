import type {Position} from '../calendar/types';

/** The name of the native asset that holds the map's renderer and tiles. */
export const MAP_FILE_NAME = 'map.html';

/** What the app passes to the page's `showMap`. The page posts back each dropped `Position`. */
export interface MapState {
  scheme: 'dark' | 'light';
  position: Position | null;
  /** `preview` has no controls, `browse` pans and zooms, and `edit` also moves the pin on a tap. */
  mode: 'preview' | 'browse' | 'edit';
  labels: {zoomIn: string; zoomOut: string};
}
