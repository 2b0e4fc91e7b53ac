import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './app/device/native/createNativeServices';
import {readReleaseConfig} from './app/device/native/releaseConfig';
import {createFirebaseBackend} from './app/services/firebaseBackend';
import {startRuntime} from './app/session/runtime';

const device = createNativeServices();
const runtime = startRuntime(
  device,
  createFirebaseBackend(readReleaseConfig(), device.authPersistence),
);

AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
