module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Required by @formatjs/intl-pluralrules.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
};
