import PhoneEnvironment from "@react-native/jest-preset/jest/react-native-env.js";

import { STAND_IN_BUNDLE } from "./bundle-stand-in.mjs";

/** Loads the server as Node.js does, outside the sandbox in which React Native has replaced the globals. */
export default class PhoneWithServer extends PhoneEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    const { setTimeout } = this.global;
    this.global.setTimeout = (...parts) => {
      const timer = setTimeout(...parts);
      this.timers.push(timer);
      return timer;
    };
    this.global.loadYoga = async () => (await import("yoga-layout")).default;
    this.global.startStandIn = async (options) => (await import(STAND_IN_BUNDLE)).startStandIn(options);
  }

  /** A phone's timers end with its app. A query's, which runs for half an hour, would keep Jest's worker alive. */
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
}
