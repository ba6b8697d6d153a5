import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const COMMAND = join(__dirname, '../../dist/qr-attendance.mjs');

/** A developer's own settings must never send a test to their real database or mail server. */
export const NO_SETTINGS = {
  HOST: undefined,
  HTTPS_PORT: undefined,
  DATABASE_URL: undefined,
  SMTP_URL: undefined,
  MAIL_FROM: undefined,
  AUTH_SECRET: undefined,
  TRUST_PROXY: undefined,
};

export interface ServerOptions {
  /** Settings. Without DATA_DIR and PORT it gets a temporary folder and a free port. */
  env?: Record<string, string | undefined>;
  /** The program and its arguments, where it is not the checkout's build. */
  command?: string[];
  cwd?: string;
}

export interface RunningServer {
  url: string;
  dataDir: string;
  pid: number;
  /** All that it has printed. */
  output: () => string;
  /** Ends it, by SIGTERM unless told otherwise, and gives the exit code. The data stays. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
  /** Starts it again after `stop`, at the same address and on the same data. */
  restart: () => Promise<void>;
  /** Kills it and removes the temporary folder. */
  dispose: () => Promise<void>;
}

/** Starts the built server (`npm run build`). Rejects with its output if it exits instead. */
export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  const { command: [program, ...args] = [process.execPath, COMMAND, 'start'], cwd } = options;
  const dataDir = options.env?.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'qr-attendance-'));
  const env: NodeJS.ProcessEnv = {
    ...process.env,
    ...NO_SETTINGS,
    PORT: '0',
    ...options.env,
    DATA_DIR: dataDir,
  };
  let output = '';

  async function launch(): Promise<void> {
    const child = spawn(program, args, { env, cwd, stdio: ['ignore', 'pipe', 'pipe'] });
    const closed = once(child, 'close').then(([code]) => code as number | null);
    const kill = () => child.kill('SIGKILL');
    process.on('exit', kill);
    void closed.finally(() => process.off('exit', kill));
    server.pid = child.pid!;
    server.stop = (signal = 'SIGTERM') => {
      child.kill(signal);
      return closed;
    };

    const from = output.length;
    server.url = await new Promise<string>((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', (text) => {
          output += text;
          const address = /running at (http\S+)\n/.exec(output.slice(from));
          if (address) resolve(address[1]);
        });
      }
      closed.then(
        (code) => reject(new Error(`The server exited with ${code}:\n${output}`)),
        reject,
      );
    });
    env.PORT = new URL(server.url).port;
    env.HTTPS_PORT = /https:\/\/\S+:(\d+)/.exec(output)?.[1];
  }

  const server: RunningServer = {
    url: '',
    dataDir,
    pid: 0,
    output: () => output,
    stop: async () => null,
    restart: launch,
    async dispose() {
      await server.stop('SIGKILL');
      if (!options.env?.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    },
  };

  try {
    await launch();
  } catch (error) {
    await server.dispose();
    throw error;
  }
  return server;
}
