const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Cargo's output holds thousands of files that Metro would otherwise crawl and watch.
config.resolver.blockList = [config.resolver.blockList, /server[\\/]target[\\/].*/].flat();

module.exports = config;
