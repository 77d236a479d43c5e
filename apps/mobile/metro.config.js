const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Public settings are inlined into cached modules, so other settings need another cache.
config.cacheVersion = JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_")));

module.exports = config;
