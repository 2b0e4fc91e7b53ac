import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {name as appName} from '../../app.json';
import {createNativeServices} from '../../app/device/native/createNativeServices';
import {createFirebaseBackend} from '../../app/services/firebaseBackend';
import {startRuntime} from '../../app/session/runtime';
import {EMULATOR_CONFIG} from '../addresses';

const device = createNativeServices();
const runtime = startRuntime(
  device,
  createFirebaseBackend(EMULATOR_CONFIG, device.authPersistence),
);

AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
