import {getAuth} from 'firebase-admin/auth';
import {createUser} from '../../core/account/userWrites';
import {buildCreateWrite} from '../../core/records/writes';
import {connectAdminApp} from '../functions/adminApp';
import {seedContacts} from './seedContacts';
import {createSeedContext} from './seedContext';
import {seedInteractions} from './seedInteractions';
import {seedTasks} from './seedTasks';
import {seedVocabulary} from './seedVocabulary';
import {seedCalendar} from './seedCalendar';
import {seedCard} from './seedCard';
import {seedEventMode} from './seedEventMode';
import {seedImport} from './seedImport';
import {DEMO_LOGIN, EMPTY_LOGIN, type TestLogin} from './testLogins';

const SEED_STEPS = [
  seedContacts,
  seedImport,
  seedVocabulary,
  seedInteractions,
  seedTasks,
  seedCalendar,
  seedCard,
  seedEventMode,
];

/** Fills the account with a month of one person's records, dated relative to today. */
export async function seedDemoRecords(ownerId: string, timezone: string): Promise<void> {
  const context = createSeedContext(ownerId, timezone);
  const {name, email} = DEMO_LOGIN;
  const user = createUser(
    {id: ownerId, name, email, locales: ['en'], timezone, phoneRegion: 'GB'},
    context.now,
  );
  await context.commit([buildCreateWrite('users', {...user, isOnboarded: true})]);
  for (const seedStep of SEED_STEPS) {
    await seedStep(context);
    await context.runJobs();
  }
}

/** Returns the new uid, or null when the login exists already. */
async function createLogin({name, email, password}: TestLogin): Promise<string | null> {
  const auth = getAuth(connectAdminApp());
  const {users} = await auth.getUsers([{email}]);
  return users.length > 0
    ? null
    : (await auth.createUser({displayName: name, email, password, emailVerified: true})).uid;
}

export async function seedTestAccounts(): Promise<void> {
  await createLogin(EMPTY_LOGIN);
  const demoOwnerId = await createLogin(DEMO_LOGIN);
  if (demoOwnerId) {
    await seedDemoRecords(demoOwnerId, Intl.DateTimeFormat().resolvedOptions().timeZone);
  }
}
