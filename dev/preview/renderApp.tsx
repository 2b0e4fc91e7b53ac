import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {createFirebaseBackend} from '../../app/services/firebaseBackend';
import {startRuntime} from '../../app/session/runtime';
import {EMULATOR_CONFIG} from '../addresses';
import './app.css';
import {createBrowserServices} from './device/createBrowserServices';

const device = createBrowserServices();
const runtime = startRuntime(
  device,
  createFirebaseBackend(EMULATOR_CONFIG, device.authPersistence),
);

createRoot(document.getElementById('root') as HTMLElement).render(<App runtime={runtime} />);
