const path = require('node:path');
const escapeRegExp = require('lodash/escapeRegExp');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const GENERATED_DIRECTORIES = ['build', '.emulator-data', 'screenshots', 'test-results'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: GENERATED_DIRECTORIES.map(
      directory => new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`),
    ),
  },
});
