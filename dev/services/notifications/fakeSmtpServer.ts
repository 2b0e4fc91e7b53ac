import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import noop from 'lodash/noop';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {HOST} from '../../addresses';
import type {LoopbackServer} from '../loopbackServer';

export interface RecordedEmail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
  /** Raw header lines by lower-case name. */
  headers: Record<string, string>;
  receivedAt: number;
}

export interface FakeSmtpServer extends LoopbackServer {
  emails: RecordedEmail[];
  /** While it is false, the server refuses each message with a temporary error. */
  isAvailable: boolean;
}

/** Records each message and relays none. Port 0 selects a free port. */
export async function startFakeSmtpServer(port: number = 0): Promise<FakeSmtpServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_address, _session, callback) =>
      callback(
        fakeServer.isAvailable
          ? null
          : Object.assign(new Error('Simulated outage.'), {responseCode: 451}),
      ),
    async onData(stream, {envelope}, callback) {
      const {subject = '', text = '', html, headerLines} = await simpleParser(stream);
      fakeServer.emails.push({
        recipients: envelope.rcptTo.map(({address}) => address),
        subject,
        text,
        html: html || '',
        headers: Object.fromEntries(headerLines.map(({key, line}) => [key, line])),
        receivedAt: Date.now(),
      });
      callback();
    },
  });
  // A client that drops its connection must not end the process.
  server.on('error', noop);
  const listener = server.listen(port, HOST);
  await once(listener, 'listening');
  const fakeServer: FakeSmtpServer = {
    url: `smtp://${HOST}:${(listener.address() as AddressInfo).port}`,
    emails: [],
    isAvailable: true,
    close: () => new Promise(resolve => server.close(resolve)),
  };
  return fakeServer;
}
