import orderBy from 'lodash/orderBy';
import {type ReactElement, useEffect, useState} from 'react';
import {getLoopbackUrl, PORTS} from '../../addresses';
import type {RecordedPush} from '../../services/notifications/fakePushGateway';
import type {RecordedEmail} from '../../services/notifications/fakeSmtpServer';
import type {RecordedMessages} from '../../services/notifications/servers';
import './notifications.css';

const SERVER_URL = getLoopbackUrl(PORTS.notifications);
const POLL_INTERVAL_MS = 2000;
const MAX_MESSAGE_COUNT = 20;

type Message = RecordedEmail | RecordedPush;

async function fetchMessages(): Promise<Message[]> {
  const {emails, pushes} = (await (
    await fetch(`${SERVER_URL}/messages`)
  ).json()) as RecordedMessages;
  return orderBy([...emails, ...pushes], 'receivedAt', 'desc').slice(0, MAX_MESSAGE_COUNT);
}

function MessageDetails({message}: {message: Message}): ReactElement {
  const time = new Date(message.receivedAt).toLocaleTimeString();
  const isPush = 'payload' in message;
  return (
    <details className="message">
      <summary>
        <code>{isPush ? 'Push' : 'Mail'}</code>{' '}
        <strong>{isPush ? message.payload.title : message.subject}</strong> {time}
      </summary>
      {isPush ? (
        <p>
          {message.payload.body} <code>{message.payload.link}</code>
        </p>
      ) : (
        <>
          <p>To {message.recipients.join(', ')}</p>
          <iframe title={message.subject} sandbox="allow-forms" srcDoc={message.html} />
        </>
      )}
    </details>
  );
}

export function NotificationsPanel(): ReactElement {
  const [messages, setMessages] = useState<Message[] | null>([]);
  useEffect(() => {
    const timer = setInterval(
      () => fetchMessages().then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <section>
      <h2>Mail and pushes</h2>
      <p>
        {messages
          ? 'What the local SMTP server and push gateway receive appears here.'
          : 'The loopback servers are not running.'}
      </p>
      <p>
        <button onClick={() => fetch(`${SERVER_URL}/demo-weekly-email`, {method: 'POST'})}>
          Send the demo account’s weekly email
        </button>
      </p>
      {messages?.map(message => (
        <MessageDetails
          key={`${message.receivedAt}:${'payload' in message ? message.payload.id : message.subject}`}
          message={message}
        />
      ))}
    </section>
  );
}
