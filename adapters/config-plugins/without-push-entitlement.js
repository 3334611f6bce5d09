const { withEntitlementsPlist } = require('expo/config-plugins');

/** Local notifications need no APNs entitlement. Mods run in reverse order, so list this before expo-notifications. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
