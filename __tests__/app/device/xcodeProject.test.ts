import {readdirSync, readFileSync} from 'node:fs';

const PROJECT = readFileSync('ios/Afterword.xcodeproj/project.pbxproj', 'utf8');
const SOURCE_FILE_NAMES = readdirSync('ios/Afterword').filter(name => /\.(swift|mm)$/.test(name));

test.each(SOURCE_FILE_NAMES)('the Sources build phase lists %s', fileName => {
  expect(PROJECT).toContain(`/* ${fileName} in Sources */,`);
});

test('Info.plist names the scene delegate', () => {
  const infoPlist = readFileSync('ios/Afterword/Info.plist', 'utf8');

  expect(infoPlist).toContain('<string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>');
});
