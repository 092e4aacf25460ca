const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * The reminder is a local notification, but expo-notifications always asks for Apple's push entitlement.
 * Expo applies such changes last to first, so this plugin must be listed before that one.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
