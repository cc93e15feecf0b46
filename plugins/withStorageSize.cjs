const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB, which a keen athlete fills in a few years. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((entry) => entry.key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: String(megabytes) }];
    return gradle;
  });
