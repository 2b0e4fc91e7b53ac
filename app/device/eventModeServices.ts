import type {ComponentType} from 'react';
import type {Position} from '../../core/calendar/types';
import type {MapState} from '../../core/eventMode/mapState';

export interface MapViewProps {
  state: MapState;
  /** Read by screen readers. */
  label: string;
  onPinDrop?: (position: Position) => void;
  onError: () => void;
}

export interface EventModeDeviceServices {
  /** Fills its parent with the bundled map page. */
  MapView: ComponentType<MapViewProps>;
}
