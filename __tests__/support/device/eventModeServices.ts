import {createElement} from 'react';

export function createFakeEventModeServices() {
  return {MapView: props => createElement('MapView', {testID: 'map', ...props})};
}
