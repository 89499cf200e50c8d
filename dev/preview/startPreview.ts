import path from "node:path";
import connect from "connect";
import { loadConfig, runServer } from "metro";
import serveStatic from "serve-static";
import { createNpsRequestHandler } from "../npsServer/createNpsRequestHandler";

const HOST = "127.0.0.1";
const ICON_FONT_DIRECTORY = "node_modules/@react-native-vector-icons/material-design-icons/fonts";

function readPort(): number {
  const text = process.env.PORT ?? "8080";
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`PORT must be an integer from 1 to 65535, received "${text}"`);
  }
  return port;
}

/** Serves the page, the bundle, the fonts, the sounds and the local NPS server on one port. */
async function startPreview(): Promise<void> {
  const port = readPort();
  const recordingsDirectory = process.env.NPS_RECORDINGS_DIRECTORY;
  const npsHandler = createNpsRequestHandler({ recordingsDirectory });
  const middleware = connect()
    .use("/nps", npsHandler.handleRequest)
    .use("/fonts", serveStatic("src/assets/fonts"))
    .use("/fonts", serveStatic(ICON_FONT_DIRECTORY))
    .use("/sounds", serveStatic("src/assets/sounds"))
    .use(serveStatic(__dirname));

  const config = await loadConfig({ config: path.join(__dirname, "metro.config.js"), port });
  await runServer(config, { host: HOST, unstable_extraMiddleware: [middleware] });
  const dataSource = recordingsDirectory ? `recordings in ${recordingsDirectory}` : "sample data";
  console.log(`Focus Timer Trails: http://localhost:${port} (NPS ${dataSource})`);
}

startPreview().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
