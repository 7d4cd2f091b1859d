// Serves the exported preview on this machine and drives it in Chromium, as a user would.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';
import serve from 'serve-handler';
import { chromiumOptions } from '../../scripts/chromium.js';

const DIST = fileURLToPath(new URL('../../dev/dist', import.meta.url));
const PHONE = {
  viewport: { width: 360, height: 640 },
  timezoneId: 'Asia/Kolkata',
  locale: 'en-IN',
};
const LONGEST_OPENING_MS = 500;
const TAPPABLE = ['button', 'tab', 'radio', 'checkbox', 'switch'];

/** Saturday 14 March 2026, mid-morning in India. */
export const SATURDAY = '2026-03-14T10:00+05:30';

/** Runs in the page. `whenRead()` resolves once SQLite's worker has answered all that it was asked. */
function watchSqlite() {
  const { postMessage } = Worker.prototype;
  const unanswered = new Set();
  const waiting = [];
  // The app's own listener runs first, so a read that goes on has already asked again.
  function answered({ data }) {
    unanswered.delete(data.id);
    if (!unanswered.size) waiting.splice(0).forEach((resolve) => resolve());
  }
  Worker.prototype.postMessage = function (message, ...rest) {
    if ('isSync' in message) {
      unanswered.add(message.id);
      this.addEventListener('message', answered);
    }
    postMessage.call(this, message, ...rest);
  };
  window.whenRead = () => unanswered.size && new Promise((resolve) => waiting.push(resolve));
}

function handsOn(page) {
  const control = (name) =>
    TAPPABLE.map((role) => page.getByRole(role, { name, exact: true })).reduce((a, b) => a.or(b));
  const input = (name) =>
    page
      .getByRole('textbox', { name, exact: true })
      .or(page.getByRole('searchbox', { name, exact: true }));
  // Screens beneath the top one stay in the page, hidden from assistive technology.
  const text = (words) =>
    page.getByText(words).and(page.locator(':not([aria-hidden=true] *):visible'));
  async function tap(name, options) {
    await control(name).first().click(options);
    // A screen opens once it has read. No hand is quick enough to tap the old one again, but a script is.
    await Promise.race([
      page.evaluate(() => window.whenRead()).catch(() => {}),
      sleep(LONGEST_OPENING_MS),
    ]);
  }
  const type = (name, value) => input(name).fill(value);

  return {
    page,
    control,
    input,
    text,
    tap,
    type,
    async taps(...names) {
      for (const name of names) await tap(name);
    },
    /** A list draws its further rows only as it is scrolled. */
    async scrollTo(name) {
      await page.mouse.move(180, 400);
      for (let swipe = 0; swipe < 50 && !(await control(name).count()); swipe += 1) {
        await page.mouse.wheel(0, 200);
        await sleep(100);
      }
    },
    async fill(fields) {
      for (const [name, value] of Object.entries(fields)) await type(name, value);
    },
    choose: (name, label) =>
      page.getByRole('combobox', { name, exact: true }).selectOption({ label }),
    async pickDate(name, day) {
      await tap(name);
      await page.getByLabel('Calendar').fill(day);
      await tap('OK');
    },
    async see(...all) {
      for (const words of all) await text(words).first().waitFor();
    },
    gone: (words) => text(words).first().waitFor({ state: 'detached' }),
    async figures(wanted) {
      for (const [label, value] of Object.entries(wanted))
        await page.getByRole('group', { name: `${label}: ${value}`, exact: true }).waitFor();
    },
    holds: (name, value) =>
      input(name)
        .and(page.locator(`[value="${value}"]`))
        .waitFor(),
    marked: (name, checked = true) =>
      page.getByRole('radio', { name, exact: true, checked }).waitFor(),
    standIn: (name, choice) =>
      page.evaluate(
        ([key, value]) => localStorage.setItem(key, value),
        [`standIn.${name}`, choice],
      ),
    async give(name, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(name)]);
      await chooser.setFiles(file);
    },
    async receive(name) {
      const [download] = await Promise.all([page.waitForEvent('download'), tap(name)]);
      return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
    },
    /** Sends the app to the background, or brings it back. */
    setShown: (shown) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        shown ? 'visible' : 'hidden',
      ),
  };
}

export async function startPreview() {
  const server = createServer((request, response) =>
    serve(request, response, { public: DIST }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = `http://127.0.0.1:${server.address().port}/`;
  const browser = await chromium.launch(chromiumOptions());

  /** A fresh install, or the one kept in the folder `profile`. `problems` gathers what must never happen. */
  async function open({ query = '', time, profile, largeText, beforeLoad, ...options } = {}) {
    const phone = { ...PHONE, ...options };
    const context = await (profile
      ? chromium.launchPersistentContext(profile, { ...chromiumOptions(), ...phone })
      : browser.newContext(phone));
    const page = await context.newPage();
    page.setDefaultTimeout(Number(process.env.FLOW_TIMEOUT_MS ?? 120_000));
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    context.on(
      'request',
      (request) =>
        /^http/.test(request.url()) &&
        !request.url().startsWith(address) &&
        problems.push(request.url()),
    );
    await page.addInitScript(watchSqlite);
    if (time) await page.clock.install({ time });
    if (largeText) await page.addInitScript(() => localStorage.setItem('standIn.text', 'large'));
    await beforeLoad?.(page);
    await page.goto(address + query);
    return { ...handsOn(page), address, context, problems };
  }

  async function stop() {
    await browser.close();
    server.close();
  }
  return { open, stop };
}
