import {readFileSync} from 'node:fs';
import {findLanguage, LANGUAGES} from '../../../core/i18n/languages';

const INFO_PLIST = readFileSync('ios/Afterword/Info.plist', 'utf8');
const IOS_LOCALES = INFO_PLIST.match(/CFBundleLocalizations.*?<\/array>/s)[0].match(
  /(?<=<string>)[\w-]+/g,
);

function listPermissionKeys(text: string) {
  return text.match(/NS\w+UsageDescription/g).sort();
}

test('locales_config.xml lists each language', () => {
  const config = readFileSync('android/app/src/main/res/xml/locales_config.xml', 'utf8');

  expect(config.match(/(?<=android:name=")\w+/g)).toEqual(LANGUAGES);
});

test('CFBundleLocalizations lists each language', () => {
  expect(IOS_LOCALES.map(findLanguage)).toEqual(LANGUAGES);
});

test.each(IOS_LOCALES)('InfoPlist.strings for %s has each permission text', locale => {
  const strings = readFileSync(`ios/Afterword/${locale}.lproj/InfoPlist.strings`, 'utf8');

  expect(listPermissionKeys(strings)).toEqual(listPermissionKeys(INFO_PLIST));
});
