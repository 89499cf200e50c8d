import { DevEnvironment } from "../DevEnvironment";
import { FakeStorage, type StorageItems } from "../fakes/FakeStorage";
import { BrowserFiles } from "./BrowserFiles";
import { BrowserSoundPlayer } from "./BrowserSoundPlayer";

/** The stand-ins for what iOS and the App Store keep while the app is not running. */
const DURABLE_FAKE_NAMES = [
  "billing",
  "clock",
  "connectivity",
  "liveActivity",
  "notifier",
  "shield",
];

const localStorageItems: StorageItems = {
  get: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: key => localStorage.removeItem(key),
  clear: () => {
    const appKeys = Object.keys(localStorage).filter(key => !key.startsWith("fake:"));
    appKeys.forEach(key => localStorage.removeItem(key));
  },
};

/** Returns an environment whose storage and durable stand-ins survive a reload of the page. */
export function createBrowserEnvironment(): DevEnvironment {
  const environment = new DevEnvironment(`${location.origin}/nps`, {
    files: new BrowserFiles(),
    soundPlayer: new BrowserSoundPlayer(),
    storage: new FakeStorage(localStorageItems),
  });
  for (const [name, fake] of environment.getFakes()) {
    if (!DURABLE_FAKE_NAMES.includes(name)) continue;
    fake.setState(JSON.parse(localStorage.getItem(`fake:${name}`) ?? "{}"));
    fake.observe(state => localStorage.setItem(`fake:${name}`, JSON.stringify(state)));
  }
  return environment;
}
