import express, {Router} from 'express';
import type {PushGateway, PushPayload} from '../../../functions/src/notifications/push/pushGateway';

export interface RecordedPush {
  userId: string;
  payload: PushPayload;
  receivedAt: number;
}

/** Records what it is asked to register and send. */
export class FakePushGateway implements PushGateway {
  readonly tokens = new Set<string>();
  readonly pushes: RecordedPush[] = [];
  /** While it is false, the HTTP routes respond with 503. */
  isAvailable = true;

  async register(token: string): Promise<void> {
    this.tokens.add(token);
  }

  async send(userId: string, payload: PushPayload): Promise<void> {
    this.pushes.push({userId, payload, receivedAt: Date.now()});
  }

  /** Serves the protocol that the production client speaks. */
  createRoutes(): Router {
    return Router()
      .use(express.json(), (_request, response, next) =>
        this.isAvailable ? next() : response.sendStatus(503),
      )
      .post('/register', async ({body}, response) => {
        await this.register(body.token);
        response.sendStatus(204);
      })
      .post('/send', async ({body}, response) => {
        await this.send(body.userId, body.payload);
        response.sendStatus(204);
      });
  }
}
