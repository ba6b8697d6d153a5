import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import { Capabilities, WebDriver } from 'selenium-webdriver';
import { HttpClient } from 'selenium-webdriver/http';
import { DriverService } from 'selenium-webdriver/remote';
import which from 'which';

import { TimedExecutor } from './timed-executor';

export const PAPERS = {
  A4: { gtkName: 'iso_a4', width: 21, height: 29.7 },
  Letter: { gtkName: 'na_letter', width: 21.59, height: 27.94 },
};
export type Paper = (typeof PAPERS)[keyof typeof PAPERS];

type Engine = {
  driver: string;
  capabilities: (folder: string) => object;
  print: (browser: Browser, paper: Paper) => Promise<Buffer>;
};

const webkit: Engine = {
  driver: 'WebKitWebDriver',
  capabilities: (folder) => ({
    'webkitgtk:browserOptions': {
      binary: which.sync('gjs'),
      args: ['-m', join(__dirname, 'webkit-window.mjs'), folder],
    },
  }),
  async print({ driver, folder }, { gtkName }) {
    const pdf = join(folder, 'printed.pdf');
    await rm(pdf, { force: true });
    await driver.executeScript('webkit.messageHandlers.print.postMessage(arguments[0])', gtkName);
    await expect.poll(() => readFile(pdf, 'latin1').catch(() => '')).toMatch(/%%EOF\s*$/);
    return readFile(pdf);
  },
};

const firefox: Engine = {
  driver: 'geckodriver',
  capabilities: () => ({
    'moz:firefoxOptions': {
      binary: which.sync('firefox-esr', { nothrow: true }) ?? which.sync('firefox'),
      args: ['-headless', '-width', '500', '-height', '930'],
      // The server is at a number, so without names Firefox can reach nothing else.
      prefs: {
        'network.dns.disabled': true,
        'network.captive-portal-service.enabled': false,
        'network.connectivity-service.enabled': false,
        'network.proxy.type': 0,
        'network.trr.mode': 5,
        'services.settings.server': 'data:,#remote-settings-dummy/v1',
      },
    },
  }),
  async print({ driver }, { width, height }) {
    // Its types ask for every option and promise no result.
    const base64: unknown = await driver.printPage({ width, height } as never);
    return Buffer.from(base64 as string, 'base64');
  },
};

const ENGINES = { webkit, firefox };
export type EngineName = keyof typeof ENGINES;

export type Browser = { driver: WebDriver; engine: Engine; folder: string };

/** Starts a browser that keeps all of its files in `folder`. `driver.quit()` ends it. */
export function startBrowser(name: EngineName, folder: string): Browser {
  const engine = ENGINES[name];
  const service = new DriverService.Builder(which.sync(engine.driver))
    .setHostname('127.0.0.1')
    .setEnvironment({
      PATH: process.env.PATH!,
      DISPLAY: process.env.DISPLAY ?? '',
      XAUTHORITY: process.env.XAUTHORITY ?? '',
      HOME: folder,
      TMPDIR: folder,
      // No search for network printers, and no desktop services.
      GTK_PRINT_BACKENDS: 'file',
      NO_AT_BRIDGE: '1',
      DBUS_SESSION_BUS_ADDRESS: 'disabled:',
      // Without this, Firefox ignores the address given for its remote settings.
      MOZ_REMOTE_SETTINGS_DEVTOOLS: '1',
    })
    .build();
  const driver = WebDriver.createSession(
    new TimedExecutor(service.start().then((url) => new HttpClient(url))),
    new Capabilities(engine.capabilities(folder)),
    () => service.kill(),
  );
  return { driver, engine, folder };
}
