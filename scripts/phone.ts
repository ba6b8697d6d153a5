// The API on the local network, and Expo's dev server, which tells the app where that is.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { privateAddresses } from '../src/host/lan/this-computer';
import { APP, DIST, runMain, runTool } from './lib/tools';
import { buildTargets } from './targets';

const HOST = process.env.HOST || '0.0.0.0';

/** Where a phone finds the server that calls itself `printed`. */
function addressForPhones(printed: string): string {
  const url = new URL(printed);
  if (['0.0.0.0', '::'].includes(HOST)) url.hostname = privateAddresses()[0] ?? url.hostname;
  return url.origin;
}

runMain(async () => {
  await buildTargets();
  const server = spawn(process.execPath, [`${DIST}/qr-attendance.mjs`], {
    env: { ...process.env, HOST },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Whichever of the two ends, or is told to, takes the other with it.
  const ended = new AbortController();
  const exited = once(server, 'exit').finally(() => ended.abort());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill());

  for await (const line of createInterface(server.stdout)) {
    console.log(line);
    const address = /running at (\S+)/.exec(line)?.[1];
    if (!address) continue;
    const api = process.env.EXPO_PUBLIC_API_URL || addressForPhones(address);
    console.log(`The app will use ${api}. Set EXPO_PUBLIC_API_URL if a phone cannot reach that.`);
    void runTool('expo', ['start', ...process.argv.slice(2)], {
      cwd: APP,
      env: { NODE_ENV: 'development', EXPO_PUBLIC_API_URL: api },
      signal: ended.signal,
    })
      .catch(() => (process.exitCode ||= ended.signal.aborted ? 0 : 1))
      .finally(() => server.kill());
  }
  const [code] = await exited;
  process.exitCode ||= code;
});
