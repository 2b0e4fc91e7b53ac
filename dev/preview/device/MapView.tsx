import {type ReactElement, useEffect, useState} from 'react';
import type {MapViewProps} from '../../../app/device/eventModeServices';
import {MAP_FILE_NAME, type MapState} from '../../../core/eventMode/mapState';

type MapWindow = Window & {showMap?: (state: MapState) => void};

const FRAME_STYLE = {width: '100%', height: '100%', border: 0};

/** Shows the phone's map page in a frame, with the bridge that a web view gives it. */
export function MapView({state, label, onPinDrop, onError}: MapViewProps): ReactElement {
  const [mapWindow, setMapWindow] = useState<MapWindow | null>(null);

  useEffect(() => {
    if (mapWindow) {
      const postMessage = (message: string): void => onPinDrop?.(JSON.parse(message));
      Object.assign(mapWindow, {ReactNativeWebView: {postMessage}});
    }
  }, [mapWindow, onPinDrop]);
  useEffect(() => mapWindow?.showMap?.(state), [mapWindow, state]);

  return (
    <iframe
      title={label}
      src={`/${MAP_FILE_NAME}`}
      onLoad={({currentTarget: {contentWindow}}) =>
        contentWindow && 'showMap' in contentWindow
          ? setMapWindow(contentWindow as MapWindow)
          : onError()
      }
      style={FRAME_STYLE}
    />
  );
}
