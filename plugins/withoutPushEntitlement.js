const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement, which a local reminder does not need. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });
};
