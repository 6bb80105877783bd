const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always asks for the push entitlement, which notifications raised on the device do not need. */
module.exports = (config) =>
  withEntitlementsPlist(config, (next) => {
    delete next.modResults['aps-environment'];
    return next;
  });
