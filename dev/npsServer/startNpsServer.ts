import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { createNpsRequestHandler, type NpsRequestHandler } from "./createNpsRequestHandler";

export interface NpsServer extends Omit<NpsRequestHandler, "handleRequest"> {
  url: string;
  close(): Promise<void>;
}

/** Listens on the loopback interface. The default `port` 0 selects a free port. */
export async function startNpsServer({
  port = 0,
  recordingsDirectory,
}: { port?: number; recordingsDirectory?: string } = {}): Promise<NpsServer> {
  const { handleRequest, ...controls } = createNpsRequestHandler({ recordingsDirectory });
  const server = createServer(handleRequest).listen(port, "127.0.0.1");
  await once(server, "listening");
  return {
    ...controls,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
