const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // Metro would otherwise crawl and watch the server's packages and data.
    blockList: [defaultConfig.resolver.blockList, /[/\\]server[/\\]\.(venv|data)([/\\]|$)/].flat(),
  },
};

module.exports = mergeConfig(defaultConfig, config);
