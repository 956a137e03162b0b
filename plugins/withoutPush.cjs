const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds, since reminders are local. Plugins make
 * their changes last to first, so this one is listed before it.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (next) => {
    delete next.modResults['aps-environment'];
    return next;
  });
