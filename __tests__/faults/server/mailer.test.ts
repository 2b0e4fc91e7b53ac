import {once} from 'node:events';
import {createServer, type Socket} from 'node:net';
import noop from 'lodash/noop';
import {MINUTE_MS} from '../../../core/time/durations';
import {HOST} from '../../../dev/addresses';
import {createSmtpMailer} from '../../../functions/src/notifications/email/mailer';
import {registerCleanup} from '../../support/cleanup';

afterEach(() => jest.useRealTimers());

async function sendEmail(handleConnection: (socket: Socket) => void) {
  const server = createServer(socket => {
    registerCleanup(() => socket.destroy());
    handleConnection(socket.on('error', noop));
  }).listen(0, HOST);
  registerCleanup(() => server.close());
  await once(server, 'listening');
  const mailer = createSmtpMailer(
    `smtp://${HOST}:${server.address().port}`,
    'hello@afterword.test',
  );
  return mailer.send('alex@example.com', {language: 'en', subject: 'Hello', heading: 'Hello'});
}

test.each(['421 Too many connections', '554 Transaction failed', '<html>'])(
  'send rejects when the SMTP server answers "%s"',
  async reply => {
    await expect(sendEmail(socket => socket.write(`${reply}\r\n`))).rejects.toMatchObject({
      code: 'EPROTOCOL',
    });
  },
);

test('send rejects when the SMTP server hangs', async () => {
  const clockTimer = setInterval(() => jest.advanceTimersByTime(MINUTE_MS), 100);
  const clearRealInterval = clearInterval;
  registerCleanup(() => clearRealInterval(clockTimer));
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

  await expect(sendEmail(noop)).rejects.toMatchObject({code: 'ETIMEDOUT'});
});
