import { spawnPreview } from "../../scripts/browser/spawnPreview";

/** Starts the server of `npm run dev`, and builds the bundle before any test's timeout runs. */
export default async function startPreviewServer() {
  const preview = await spawnPreview();
  process.env.PREVIEW_URL = preview.url;
  await fetch(`${preview.url}/dev/preview/index.bundle?platform=web&dev=true&hot=false`);
  return preview.stop;
}
