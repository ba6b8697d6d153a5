import { COMMAND, startServer, type RunningServer } from './server-process';

export type RunningLan = RunningServer & { secureUrl: string; securePort: string };

/** Starts `qr-attendance lan`, on loopback alone. A restart keeps both ports. */
export async function startLan(): Promise<RunningLan> {
  const server = await startServer({
    command: [process.execPath, COMMAND, 'lan'],
    env: { HTTPS_PORT: '0', HOST: '127.0.0.1' },
  });
  const [secureUrl] = /https:\/\/\S+/.exec(server.output())!;
  return Object.assign(server, { secureUrl, securePort: new URL(secureUrl).port });
}
