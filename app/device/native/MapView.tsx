import {type ReactElement, useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import RNFS from 'react-native-fs';
import {WebView} from 'react-native-webview';
import {MAP_FILE_NAME} from '../../../core/eventMode/mapState';
import type {MapViewProps} from '../eventModeServices';

const ALLOWED_ORIGINS = ['file://*'];

export function MapView({state, label, onPinDrop, onError}: MapViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [loadCount, setLoadCount] = useState(0);
  const [processCount, setProcessCount] = useState(0);
  const assetDirectory = Platform.OS === 'android' ? '/android_asset' : RNFS.MainBundlePath;

  useEffect(() => {
    if (loadCount > 0) {
      webViewRef.current?.injectJavaScript(`window.showMap(${JSON.stringify(state)}); true;`);
    }
  }, [loadCount, state]);

  // The system ends a web view's process under memory pressure, which leaves the view blank.
  function replaceWebView(): void {
    setProcessCount(count => count + 1);
  }

  return (
    <WebView
      key={processCount}
      ref={webViewRef}
      aria-label={label}
      source={{uri: encodeURI(`file://${assetDirectory}/${MAP_FILE_NAME}`)}}
      originWhitelist={ALLOWED_ORIGINS}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      onLoad={() => setLoadCount(count => count + 1)}
      onMessage={({nativeEvent}) => onPinDrop?.(JSON.parse(nativeEvent.data))}
      onError={onError}
      onContentProcessDidTerminate={replaceWebView}
      onRenderProcessGone={replaceWebView}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({webView: {backgroundColor: 'transparent'}});
