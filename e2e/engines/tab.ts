import { setTimeout as pause } from 'node:timers/promises';

import { expect } from '@playwright/test';
import type { WebElement } from 'selenium-webdriver';

import { paintedCamera, qrImage } from '../support/camera';
import { PASSWORD, type Organizer, type SeededPerson } from '../support/organizer';
import type { Browser, Paper } from './browsers';

// WebKit forgets what was set on `mediaDevices` unless something holds on to it.
const CAMERA = `window.heldDevices = navigator.mediaDevices; (${paintedCamera})(null)`;

const ROLES = { button: 'button, [role=button]', textbox: 'input' };

// Screens below the top one stay in the page, hidden. A dialog comes last.
const FIND = `return [...document.querySelectorAll(arguments[0])].findLast((element) =>
  element.checkVisibility() && RegExp(arguments[1]).test(element.ariaLabel ?? element.innerText.trim()))`;

// The app ignores a tap on what has only just appeared or moved.
const SETTLE_MS = 600;

/** The app in one tab, used through roles and the words on screen. */
export class Tab {
  constructor(private readonly browser: Browser) {}

  run<Result>(script: string, ...values: unknown[]) {
    return this.browser.driver.executeScript<Result>(script, ...values);
  }

  async open(url: string) {
    await this.browser.driver.get(url);
    await this.run(CAMERA);
  }

  text() {
    return this.run<string>('return document.body.innerText');
  }

  expectText(words: string | RegExp) {
    return expect.poll(() => this.text()).toMatch(words);
  }

  private async find(role: keyof typeof ROLES, name: RegExp) {
    let found: WebElement | null = null;
    const look = async () => Boolean((found = await this.run(FIND, ROLES[role], name.source)));
    await expect.poll(look, { message: `Looking for the ${role} ${name}` }).toBe(true);
    return found!;
  }

  async press(name: RegExp) {
    // A driver may refuse a click while the page is still being laid out. Nothing is pressed then.
    await expect(async () => {
      const button = await this.find('button', name);
      await pause(SETTLE_MS);
      await button.click();
    }).toPass({ timeout: 45_000 });
  }

  async type(name: RegExp, text: string) {
    await (await this.find('textbox', name)).sendKeys(text);
  }

  /** Ends on Rooms. */
  async signIn({ url, email }: Organizer) {
    await this.open(`${url}/sign-in`);
    await this.type(/^E-mail$/, email);
    await this.type(/^Password$/, PASSWORD);
    await this.press(/^Sign in$/);
    await this.expectText('New room');
  }

  /** Shows each card until its result is up. */
  async scan(...people: SeededPerson[]) {
    const show = (...images: string[]) =>
      this.run('return window.testCamera.show(arguments[0])', images);
    const result = `return document.querySelector('[aria-label="Scan result"]')?.innerText ?? ''`;
    for (const { card, name } of people) {
      await show(await qrImage(card));
      await expect.poll(() => this.run(result)).toContain(name);
    }
    await show();
  }

  /** Presses a button that opens the print dialog, and gives the PDF that the dialog would save. */
  async print(button: RegExp, paper: Paper) {
    await this.run('window.asked = false; window.print = () => (window.asked = true)');
    await this.press(button);
    await expect.poll(() => this.run('return window.asked')).toBe(true);
    return this.browser.engine.print(this.browser, paper);
  }
}
