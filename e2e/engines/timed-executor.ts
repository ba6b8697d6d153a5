import { Executor } from 'selenium-webdriver/http';
import type { Command } from 'selenium-webdriver/lib/command';

const REPLY_LIMIT_MS = 60_000;

/** Fails a command that gets no reply and names it. Selenium alone would wait for ever. */
export class TimedExecutor extends Executor {
  override execute(command: Command): Promise<unknown> {
    let timer: NodeJS.Timeout;
    const unanswered = new Promise((_resolve, reject) => {
      const sent = `${command.getName()} ${JSON.stringify(command.getParameters()).slice(0, 200)}`;
      timer = setTimeout(reject, REPLY_LIMIT_MS, new Error(`The browser did not answer ${sent}`));
    });
    return Promise.race([super.execute(command), unanswered]).finally(() => clearTimeout(timer));
  }
}
