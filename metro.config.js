const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Cargo's build directory has tens of thousands of files.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /(^|[\\/])server[\\/](target|\.data)([\\/]|$)/,
];

module.exports = config;
