import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { createInterface } from "node:readline";

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

/** Starts the server of `npm run dev` on a free port, and resolves once it listens. */
export async function spawnPreview(): Promise<{ url: string; stop: () => void }> {
  const port = await findFreePort();
  const child = spawn(process.execPath, ["--import", "tsx", "dev/preview/startPreview.ts"], {
    env: { ...process.env, PORT: String(port) },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const stop = () => void child.kill();
  process.once("exit", stop);
  for await (const line of createInterface(child.stdout)) {
    if (!line.includes(`http://localhost:${port}`)) continue;
    setImmediate(() => child.stdout.resume());
    return { url: `http://127.0.0.1:${port}`, stop };
  }
  throw new Error(`The preview server exited before it listened on port ${port}`);
}
