const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Anchored at the project root, because packages have directories of this name.
const serverDirectory = path.join(__dirname, 'server') + path.sep;
const serverPattern = new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`);

const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // Keeps Metro from crawling and watching the Python virtual environment.
    blockList: [defaultConfig.resolver.blockList, serverPattern].flat(),
  },
};

module.exports = mergeConfig(defaultConfig, config);
