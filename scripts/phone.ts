// The API on the local network, and Expo's dev server, from whose address the app finds it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { APP, DIST, runMain, runTool } from './lib/tools';
import { buildTargets } from './targets';

runMain(async () => {
  await buildTargets();
  const server = spawn(process.execPath, [`${DIST}/qr-attendance.mjs`], {
    env: { ...process.env, HOST: process.env.HOST || '0.0.0.0' },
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
    void runTool('expo', ['start', ...process.argv.slice(2)], {
      cwd: APP,
      env: { NODE_ENV: 'development', EXPO_PUBLIC_API_PORT: new URL(address).port },
      signal: ended.signal,
    })
      .catch(() => (process.exitCode ||= ended.signal.aborted ? 0 : 1))
      .finally(() => server.kill());
  }
  const [code] = await exited;
  process.exitCode ||= code;
});
