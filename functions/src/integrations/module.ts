import {Router} from 'express';
import {pipelineFinishedJob} from '../interactions/pipeline/pipelineRuns';
import type {FeatureModule, PlatformServices} from '../platform/featureModule';
import {createJobHandler} from '../platform/jobs';
import {handleMessage} from './bots/handleMessage';
import {sendReplyJob, sendText} from './bots/outgoingMessages';
import {sendPipelineResult} from './bots/pipelineResult';
import type {BotServices} from './bots/types';
import {createWebhookRoutes, handleBotMessageJob} from './bots/webhookRoutes';
import {createPairingRoutes} from './pairing/routes';
import {createExtensionRoutes} from './profiles/routes';

export function createIntegrationsModule(services: PlatformServices & BotServices): FeatureModule {
  return {
    capabilities: Object.keys(services.bots),
    ownerRoutes: createPairingRoutes(services),
    publicRoutes: Router().use(createWebhookRoutes(services), createExtensionRoutes(services)),
    jobHandlers: [
      createJobHandler(handleBotMessageJob, (_ownerId, message) =>
        handleMessage(services, message),
      ),
      createJobHandler(sendReplyJob, (_ownerId, {recipient, text}) =>
        sendText(services, recipient, text),
      ),
      createJobHandler(pipelineFinishedJob, (_ownerId, key) => sendPipelineResult(services, key)),
    ],
  };
}
