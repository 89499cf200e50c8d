import { hasSelectedItems } from "../../domain/shield/shieldAvailability";
import { createEmitter } from "../../helpers/createEmitter";
import type { ShieldStatus } from "../../types/shield";
import type { Spec } from "../specs/NativeShield";
import type { Shield } from "./Shield";

/**
 * iOS reports `notDetermined` at every launch and sends no event if that is the real value,
 * so only elapsed time can confirm it.
 */
const CHECKING_TIMEOUT_MS = 2_000;

export function createDeviceShield(native: Spec): Shield {
  const statusChanges = createEmitter<ShieldStatus>();
  let isChecking = true;

  async function getStatus(): Promise<ShieldStatus> {
    const { authorization, ...selection } = await native.getStatus();
    const isUnconfirmed = isChecking && authorization === "notDetermined";
    return { authorization: isUnconfirmed ? "checking" : authorization, selection };
  }

  function emitStatus() {
    getStatus().then(statusChanges.emit, console.warn);
  }

  /**
   * Apple documents that the status is loaded only by a successful request, which shows no prompt
   * to a user who has approved. A stored selection is the evidence of that approval.
   */
  async function restoreAuthorization() {
    const { authorization, selection } = await getStatus();
    if (authorization === "checking" && hasSelectedItems(selection)) {
      await native.requestAuthorization();
    }
  }

  async function finishChecking() {
    await restoreAuthorization().catch(console.warn);
    isChecking = false;
    emitStatus();
  }

  native.onAuthorizationChange(emitStatus);
  native.startEvents();
  setTimeout(() => void finishChecking(), CHECKING_TIMEOUT_MS);

  return {
    getStatus,
    async requestAuthorization() {
      await native.requestAuthorization();
      isChecking = false;
      return getStatus();
    },
    async presentPicker() {
      await native.presentPicker();
      return getStatus();
    },
    apply: ({ sessionId, intention, expiresAtMs }) =>
      native.apply(sessionId, intention, expiresAtMs),
    clear: () => native.clear(),
    subscribe: statusChanges.subscribe,
  };
}
