import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";

/** Removes the push entitlement that expo-notifications adds. Local notifications need none. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

export default withoutPushEntitlement;
