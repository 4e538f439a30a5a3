const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications always adds the push entitlement, but the app uses only local notifications.
// Mods run in reverse order, so this plugin is listed before that one.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });
