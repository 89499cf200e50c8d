import { setImmediate } from "node:timers/promises";
import { FakeStorage } from "../../dev/fakes/FakeStorage";
import { openStore } from "../../src/store/openStore";
import type { AppStore } from "../../src/store/storeTypes";
import type { TestServices } from "../support/testServices";

/** Holds each write until the test commits it, so that a termination can fall between any two. */
class HeldWriteStorage extends FakeStorage {
  readonly pendingWrites: (() => void)[] = [];

  override setItem(key: string, value: string): Promise<void> {
    return new Promise(resolve =>
      this.pendingWrites.push(() => resolve(super.setItem(key, value))),
    );
  }
}

/** Runs promises and timers until none is left. It requires `jest.useFakeTimers()`. */
async function runPendingTasks(): Promise<void> {
  await setImmediate();
  while (jest.getTimerCount() > 0) {
    jest.runAllTimers();
    await setImmediate();
  }
}

/** The real store and listeners over fakes that outlive each launch. */
export class TestDevice {
  private app: { store: AppStore; storage: HeldWriteStorage; close: () => void } | null = null;

  constructor(readonly services: TestServices) {}

  private getApp() {
    if (!this.app) throw new Error("TestDevice: app is null; call launch first");
    return this.app;
  }

  get store(): AppStore {
    return this.getApp().store;
  }

  async launch(): Promise<void> {
    const storage = new HeldWriteStorage(this.services.storage.items);
    const result = await openStore({ ...this.services, storage });
    if (result.status !== "ready") {
      throw new Error(`openStore failed with failures ${JSON.stringify(result.failures)}`);
    }
    this.app = { ...result, storage };
  }

  /** Runs the app until it has nothing to do but wait for writes, and returns their count. */
  async countPendingWrites(): Promise<number> {
    await runPendingTasks();
    return this.getApp().storage.pendingWrites.length;
  }

  /** Commits one pending write for each of `writeIndexes`, modulo the number that is pending. */
  async commitWrites(writeIndexes: number[]): Promise<void> {
    for (const writeIndex of writeIndexes) {
      const pendingCount = await this.countPendingWrites();
      if (pendingCount === 0) return;
      this.getApp().storage.pendingWrites.splice(writeIndex % pendingCount, 1)[0]?.();
    }
  }

  async commitAllWrites(): Promise<void> {
    while ((await this.countPendingWrites()) > 0) {
      for (const commitWrite of this.getApp().storage.pendingWrites.splice(0)) commitWrite();
    }
  }

  /** Ends the process. Its pending writes are lost. */
  async terminate(): Promise<void> {
    await runPendingTasks();
    this.getApp().close();
    this.app = null;
    this.services.clock.clearTimers();
    await this.services.soundPlayer.stop();
  }
}
