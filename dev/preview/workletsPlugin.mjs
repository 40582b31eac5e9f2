import { hash } from 'node:crypto';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import cacache from 'cacache';

import packageJson from '../../package.json' with { type: 'json' };

// Compiling the libraries' worklets would take nine tenths of each build, so results are cached.
const CACHE_DIRECTORY = path.join(
  import.meta.dirname,
  `../../node_modules/.cache/worklets-${packageJson.dependencies['react-native-worklets']}`,
);

const BABEL_OPTIONS = {
  babelrc: false,
  configFile: false,
  parserOpts: { plugins: ['jsx'] },
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  sourceMaps: true,
};

async function compileWorklets(source, filename) {
  const cacheKey = hash('sha256', JSON.stringify([BABEL_OPTIONS, filename, source]));
  if (await cacache.get.info(CACHE_DIRECTORY, cacheKey)) {
    const { data } = await cacache.get(CACHE_DIRECTORY, cacheKey);
    return JSON.parse(data);
  }
  const { code, map } = await transformAsync(source, { ...BABEL_OPTIONS, filename });
  await cacache.put(CACHE_DIRECTORY, cacheKey, JSON.stringify({ code, map }));
  return { code, map };
}

/** Compiles worklets as Metro does. Without this, gestures and animations silently do nothing. */
export const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\.jsx?$/,
      code: /['"](worklet|react-native-(gesture-handler|reanimated|worklets))['"]/,
    },
    handler: compileWorklets,
  },
};
