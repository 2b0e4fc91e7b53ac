import auth from './auth.json';
import common from './common.json';
import contacts from './contacts.json';
import feed from './feed.json';
import interactions from './interactions.json';
import languages from './languages.json';
import recording from './recording.json';
import settings from './settings.json';
import sync from './sync.json';
import tasks from './tasks.json';

export const en = {
  ...auth,
  ...common,
  ...contacts,
  ...feed,
  ...interactions,
  ...languages,
  ...recording,
  ...settings,
  ...sync,
  ...tasks,
};
