const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are scheduled on the device, so iOS needs no push entitlement; expo-notifications adds one regardless.
 * Listed before that plugin, because a file's mods run last to first.
 */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
