import {DEFAULT_LANGUAGE} from '../core/i18n/languages';
import {version} from '../package.json';

export const BROWSERS = ['chrome', 'firefox'] as const;
export type Browser = (typeof BROWSERS)[number];

const ICONS = {32: 'icons/32.png', 128: 'icons/128.png'};

const BROWSER_FIELDS: Record<Browser, object> = {
  chrome: {minimum_chrome_version: '123', background: {service_worker: 'background.js'}},
  firefox: {
    background: {scripts: ['background.js']},
    browser_specific_settings: {
      gecko: {
        id: 'extension@afterword.app',
        strict_min_version: '142.0',
        data_collection_permissions: {required: ['websiteContent', 'personallyIdentifyingInfo']},
      },
    },
  },
};

/** There are no host permissions: `activeTab` grants one tab, and only after the owner's click. */
export function buildManifest(browser: Browser): object {
  return {
    manifest_version: 3,
    name: 'Afterword',
    description: '__MSG_description__',
    default_locale: DEFAULT_LANGUAGE,
    version,
    icons: ICONS,
    action: {default_popup: 'popup.html', default_icon: ICONS},
    permissions: ['activeTab', 'scripting'],
    ...BROWSER_FIELDS[browser],
  };
}
