const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the push entitlement that expo-widgets adds even when push is disabled. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
