import cors from 'cors';
import express from 'express';
import {getAuth} from 'firebase-admin/auth';
import {sendMessage} from '../../../functions/src/notifications/channelSenders';
import {PORTS} from '../../addresses';
import {connectAdminApp} from '../../functions/adminApp';
import {createDevServices} from '../../functions/devServices';
import {DEMO_LOGIN} from '../../seed/testLogins';
import {type LoopbackServer, startLoopbackServer} from '../loopbackServer';
import {FakePushGateway, type RecordedPush} from './fakePushGateway';
import {type RecordedEmail, startFakeSmtpServer} from './fakeSmtpServer';

export interface RecordedMessages {
  emails: RecordedEmail[];
  pushes: RecordedPush[];
}

export async function startNotificationServers(): Promise<LoopbackServer[]> {
  const smtpServer = await startFakeSmtpServer(PORTS.smtp);
  const gateway = new FakePushGateway();
  const server = express().use(cors(), gateway.createRoutes());

  server.get('/messages', (_request, response) => {
    response.json({emails: smtpServer.emails, pushes: gateway.pushes} satisfies RecordedMessages);
  });
  server.post('/demo-weekly-email', async (_request, response) => {
    const {uid} = await getAuth(connectAdminApp()).getUserByEmail(DEMO_LOGIN.email);
    await sendMessage(createDevServices(), uid, {channel: 'weeklyEmail'});
    response.json({});
  });
  return [smtpServer, await startLoopbackServer(server, PORTS.notifications)];
}
