// expo-notifications asks for push on iOS, which the app never uses and a free Apple ID cannot sign.
const { withEntitlementsPlist } = require('expo/config-plugins');

// Plugins change this file in reverse order, so this one is listed before the library's.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
