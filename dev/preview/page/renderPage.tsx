import {createRoot} from 'react-dom/client';
import iconUrl from '../../../app/assets/icon.svg';
import {LoginsPanel} from './LoginsPanel';
import './page.css';
import {RecognizerPanel} from './RecognizerPanel';
import {NotificationsPanel} from './NotificationsPanel';
import {BotsPanel} from './BotsPanel';

createRoot(document.getElementById('root') as HTMLElement).render(
  <main>
    <iframe
      title="Afterword"
      className="phone"
      src={window.location.href}
      allow="microphone; clipboard-write"
    />
    <aside>
      <h1>
        <img src={iconUrl} alt="" /> Afterword <small>development preview</small>
      </h1>
      <LoginsPanel />
      <RecognizerPanel />
      <NotificationsPanel />
      <BotsPanel />
    </aside>
  </main>,
);
