import { AppState, type AppStateStatus } from "react-native";

import { AndroidDisk, androidStore } from "./android-store";

/** These hold nothing that a kill would lose, so all runs share them. */
const SHARED = {
  "@tenvotes/contract": require("@tenvotes/contract"),
  "react-native": { AppState },
  zod: require("zod"),
  "@/api/call-failure": require("@/api/call-failure"),
  "@/services/articles": require("@/services/articles"),
  "@/services/pictures": require("@/services/pictures"),
  "@/pictures/picking": require("@/pictures/picking"),
  "@/pictures/waiting": require("@/pictures/waiting"),
};

function loadModules() {
  return {
    ...(require("..") as typeof import("..")),
    ...(require("../open-draft") as typeof import("../open-draft")),
    ...(require("../saved-drafts") as typeof import("../saved-drafts")),
    ...(require("../deleted-drafts") as typeof import("../deleted-drafts")),
    ...(require("../unsent-text") as typeof import("../unsent-text")),
    ...(require("../publish-draft") as typeof import("../publish-draft")),
    ...(require("../uploads") as typeof import("../uploads")),
    ...(require("@/storage/stored-queries") as typeof import("@/storage/stored-queries")),
  };
}

export type App = ReturnType<typeof loadModules>;

/** A phone on a fake clock, whose app can be sent to the background and killed. */
export class Device {
  readonly disk = new AndroidDisk();
  app!: App;

  private stateListeners = new Set<(state: AppStateStatus) => void>();

  constructor() {
    jest.useFakeTimers({ now: Date.UTC(2027, 0, 6), doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
    jest.spyOn(SHARED["react-native"].AppState, "addEventListener").mockImplementation((_type, listener) => {
      this.stateListeners.add(listener);
      return { remove: () => void this.stateListeners.delete(listener) };
    });
    this.restart();
  }

  /** A kill and a cold start: no handler, timer or unfinished write of the old run gets any further. */
  restart() {
    this.disk.run++;
    this.stateListeners = new Set();
    jest.clearAllTimers();
    this.app = this.secondWindow();
  }

  /** Another copy of the app on the same store, as a browser's second tab is. */
  secondWindow() {
    jest.resetModules();
    for (const [name, shared] of Object.entries(SHARED)) jest.doMock(name, () => shared);
    jest.doMock("@react-native-async-storage/async-storage", () => androidStore(this.disk));
    return loadModules();
  }

  pass(ms: number) {
    return jest.advanceTimersByTimeAsync(ms);
  }

  async become(state: AppStateStatus) {
    for (const listener of this.stateListeners) listener(state);
    await this.pass(0);
  }

  /** A new draft in the editor. */
  write(fields: Parameters<InstanceType<App["OpenDraft"]>["type"]>[0] = {}, ownerId = "anna") {
    const open = new this.app.OpenDraft(ownerId);
    open.hold();
    open.type(fields);
    return open;
  }

  async reopen(draftId: string, app = this.app) {
    const open = (await app.reopenDraft("anna", draftId))!;
    open.hold();
    return open;
  }

  /** What Drafts shows after a kill. */
  async bodiesAfterRestart(ownerId = "anna") {
    this.restart();
    return (await this.app.readSavedDrafts(ownerId)).drafts.map(({ body }) => body);
  }
}
