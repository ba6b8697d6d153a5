// npm run dev: Next's server reloads the API, and passes all else to Expo's, which reloads the app.
import { setTimeout } from 'node:timers/promises';
import { readSettings } from '../src/lib/settings';
import { APP, runMain, runTool } from './lib/tools';
import { buildTargets, TARGETS } from './targets';

/** Next gives up on a reply that it passes on after 30 s, and the first bundle can take longer. */
async function untilBundled(server: string, signal: AbortSignal): Promise<void> {
  const read = (path: string): Promise<string> =>
    fetch(server + path, { signal, headers: { Accept: 'text/html' } }).then(
      (reply) => reply.text(),
      () => '',
    );
  while (!signal.aborted) {
    const [, script] = /<script src="([^"]+)"/.exec(await read('/')) ?? [];
    if (script && (await read(script))) return;
    await setTimeout(200);
  }
}

runMain(async () => {
  const { PORT } = readSettings();
  await buildTargets([TARGETS.client]);
  const appPort = String(PORT + 1);
  const APP_DEV_SERVER = `http://localhost:${appPort}`;

  // Whichever of the two ends, or is told to, takes the other with it.
  const ended = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => ended.abort());
  const run: typeof runTool = (name, toolArguments, options) =>
    runTool(name, toolArguments, {
      ...options,
      env: { NODE_ENV: 'development', ...options?.env },
      // Without the keyboard, Expo shows no menu that offers its own address, which has no API.
      stdio: ['ignore', 'inherit', 'inherit'],
      signal: ended.signal,
    })
      .catch((error) => (ended.signal.aborted ? undefined : Promise.reject(error)))
      .finally(() => ended.abort());

  async function runApi(): Promise<void> {
    await untilBundled(APP_DEV_SERVER, ended.signal);
    if (ended.signal.aborted) return;
    console.log(`\nThe app and the API are both at http://127.0.0.1:${PORT}\n`);
    const flags = ['--hostname', '127.0.0.1', '--port', String(PORT)];
    await run('next', ['dev', ...flags], { env: { APP_DEV_SERVER } });
  }

  await Promise.all([
    run('expo', ['start', '--localhost', '--port', appPort], { cwd: APP }),
    runApi(),
  ]);
});
