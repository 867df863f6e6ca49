const { withInfoPlist } = require('expo/config-plugins');

/** Removes the 'fetch' mode that expo-task-manager adds. expo-background-task uses only 'processing'. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
