import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

interface DevServer {
  url: string;
  close(): void;
}

const START_TIMEOUT_MS = 120_000;

async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the server of `npm run dev` on a free port. */
export async function startDevServer(): Promise<DevServer> {
  const port = String(await findFreePort());
  const url = `http://localhost:${port}`;
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', port],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const close = (): void => void child.kill();
  process.once('exit', close);

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadlineMs) {
    const response = await fetch(`${url}/status`).catch(() => null);
    if (response?.ok) return { url, close };
    await sleep(500);
  }
  close();
  throw new Error(`The dev server did not answer at ${url} (exit code ${child.exitCode})`);
}
