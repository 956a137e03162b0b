const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's 6 MB cap on AsyncStorage. A restore briefly holds both the old and new data. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (next) => {
    next.modResults = [
      ...next.modResults.filter(({ key }) => key !== KEY),
      { type: 'property', key: KEY, value: String(megabytes) },
    ];
    return next;
  });
