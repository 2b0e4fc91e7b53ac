import auth from './auth.json';
import common from './common.json';
import contacts from './contacts.json';
import feed from './feed.json';
import interactions from './interactions.json';
import languages from './languages.json';
import legal from './legal.json';
import regions from './regions.json';
import recording from './recording.json';
import settings from './settings.json';
import sync from './sync.json';
import tasks from './tasks.json';
import notifications from './notifications.json';
import analysis from './analysis.json';
import search from './search.json';
import contactImport from './import.json';
import calendar from './calendar.json';
import card from './card.json';
import integrations from './integrations.json';
import eventMode from './eventMode.json';

export const en = {
  ...auth,
  ...common,
  ...contacts,
  ...feed,
  ...interactions,
  ...languages,
  ...legal,
  ...regions,
  ...recording,
  ...settings,
  ...sync,
  ...notifications,
  ...analysis,
  ...search,
  ...contactImport,
  ...calendar,
  ...card,
  ...integrations,
  ...eventMode,
  ...tasks,
};
