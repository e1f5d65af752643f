import PhoneEnvironment from "@react-native/jest-preset/jest/react-native-env.js";

import { STAND_IN_BUNDLE } from "./bundle-stand-in.mjs";

/** Loads the server as Node.js does, outside the sandbox in which React Native has replaced the globals. */
export default class PhoneWithServer extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.loadYoga = async () => (await import("yoga-layout")).default;
    this.global.startStandIn = async (options) => (await import(STAND_IN_BUNDLE)).startStandIn(options);
  }
}
