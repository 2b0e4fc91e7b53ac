import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {MapView} from '../../../app/device/native/MapView';

const mockInjectJavaScript = jest.fn();
const STATE = {scheme: 'dark', mode: 'edit', position: null};

jest.mock('react-native-fs', () => ({MainBundlePath: '/Apps/After word.app'}));
jest.mock('react-native-webview', () => {
  const {useImperativeHandle} = jest.requireActual('react');
  const {View} = jest.requireActual('react-native');
  return {
    WebView({ref, ...props}) {
      useImperativeHandle(ref, () => ({injectJavaScript: mockInjectJavaScript}));
      return <View testID="web-view" {...props} />;
    },
  };
});

function renderMap(props = {}) {
  render(<MapView state={STATE} label="Map" {...props} />);
  return screen.getByTestId('web-view');
}

test('the web view loads the bundled asset', () => {
  expect(renderMap().props.source.uri).toBe(
    Platform.select({
      android: 'file:///android_asset/map.html',
      ios: 'file:///Apps/After%20word.app/map.html',
    }),
  );
});

test('the page gets the state once it has loaded', () => {
  fireEvent(renderMap(), 'load');

  expect(mockInjectJavaScript.mock.calls).toEqual([
    ['window.showMap({"scheme":"dark","mode":"edit","position":null}); true;'],
  ]);
});

test('a message from the page is a dropped pin', () => {
  const onPinDrop = jest.fn();

  fireEvent(renderMap({onPinDrop}), 'message', {nativeEvent: {data: '{"lat":1,"lng":2}'}});

  expect(onPinDrop).toHaveBeenCalledWith({lat: 1, lng: 2});
});
