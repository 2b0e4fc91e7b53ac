import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
/** Several React Native libraries ship JSX in `.js` files. */
const MODULE_TYPES = {'.js': 'jsx'} as const;
const WORKLET_SOURCE = /['"](react-native-(reanimated|gesture-handler|worklets)|worklet)['"]/;

/** Runs the Babel plugin that Metro runs on animation and gesture callbacks. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {id: {include: /\.(js|tsx?)$/, exclude: /\.vite\//}, code: WORKLET_SOURCE},
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [
          ['react-native-worklets/plugin', {omitNativeOnlyData: true, disableSourceMaps: true}],
        ],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

export default defineConfig(({mode}) => {
  const define = {__DEV__: String(mode === 'development'), global: 'globalThis'};
  return {
    root: 'dev/preview',
    publicDir: '../../build/map',
    logLevel: 'error',
    define,
    plugins: [workletsPlugin],
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: {extensions: EXTENSIONS},
        transform: {define},
      },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {moduleTypes: MODULE_TYPES},
    },
  };
});
