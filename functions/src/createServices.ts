import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {getFunctions} from 'firebase-admin/functions';
import {createFirestoreFileStore} from './files/firestoreFileStore';
import {createInteractionServices, type InteractionServices} from './interactions/services';
import {createCloudTasksJobQueue} from './platform/cloudTasksJobQueue';
import type {PlatformServices} from './platform/featureModule';
import type {Settings} from './platform/settings';
import {createNotificationServices, type NotificationServices} from './notifications/services';
import {createProviderServices, type ProviderServices} from './providers/services';
import {createCalendarServices, type CalendarServices} from './calendar/services';
import {createAccountServices, type AccountServices} from './account/services';
import {createIntegrationServices, type IntegrationServices} from './integrations/services';

export type Services = PlatformServices &
  IntegrationServices &
  AccountServices &
  CalendarServices &
  ProviderServices &
  NotificationServices &
  InteractionServices;

/** Builds the production services. The default Firebase app must be initialized. */
export function createServices(settings: Settings): Services {
  const firestore = getFirestore();
  const platform: PlatformServices = {
    auth: getAuth(),
    firestore,
    fileStore: createFirestoreFileStore(firestore),
    jobQueue: createCloudTasksJobQueue(getFunctions()),
    getNow: Date.now,
  };
  return {
    ...platform,
    ...createIntegrationServices(settings),
    ...createAccountServices(settings),
    ...createCalendarServices(settings),
    ...createProviderServices(settings),
    ...createNotificationServices(settings),
    ...createInteractionServices(settings),
  };
}
