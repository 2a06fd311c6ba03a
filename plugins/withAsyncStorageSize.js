const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

// Android's default of 6 MB is below the largest offline cache that Settings offers.
const DATABASE_SIZE_MB = 200;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (expoConfig) =>
  withGradleProperties(expoConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) },
    ];
    return config;
  });
