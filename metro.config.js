const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's watcher exits if a directory disappears while it is being added, which happens in these.
const UNWATCHED_DIRECTORIES = [
  'server',
  'screenshots',
  'test-results',
  '\\.dev-data',
  'node_modules/\\.[^/]+',
];

const defaultConfig = getDefaultConfig(__dirname);
const projectPattern = __dirname.replace(/[^\w/]/g, '\\$&');

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      new RegExp(`^${projectPattern}/(${UNWATCHED_DIRECTORIES.join('|')})(/|$)`),
    ].flat(),
  },
});
