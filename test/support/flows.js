import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SATURDAY, startPreview } from './preview.js';

export const preview = await startPreview();
after(preview.stop);

/** A test on a fresh install. It also fails on a console error or a request beyond this machine. */
export function flow(name, work, options) {
  test(name, async () => {
    const app = await preview.open({ time: SATURDAY, ...options });
    try {
      await work(app);
      assert.deepEqual(app.problems, []);
    } catch (error) {
      console.error(app.problems, await app.page.locator('body').ariaSnapshot());
      throw error;
    } finally {
      await app.context.close();
    }
  });
}

/** Counts the taps of a job. */
export function tapCounter(app) {
  const counter = {
    count: 0,
    taps: (...names) => ((counter.count += names.length), app.taps(...names)),
  };
  return counter;
}

async function saveSite(app, name, budget) {
  await app.fill({ 'Site name': name, Budget: budget });
  await app.pickDate(/^Start date/, '2026-03-01');
  await app.taps('Save', new RegExp(`^${name}`));
  await app.see('No records yet');
}

export async function firstSite(app, name = 'Tower B', budget = '50,00,000') {
  await app.tap('Create your first site');
  await saveSite(app, name, budget);
}

export async function anotherSite(app, name, budget = '') {
  await app.taps(/switch site$/, 'Manage sites', 'Add site');
  await saveSite(app, name, budget);
}

export async function switchSite(app, name) {
  await app.taps(/switch site$/, name);
  await app.control(`${name}, switch site`).waitFor();
}

/** Each worker is [name, category, daily rate, overtime rate]. */
export async function addCrew(app, ...crew) {
  await app.taps('Attendance', 'Add or assign workers');
  for (const [index, [name, category, rate, overtime = '0']] of crew.entries()) {
    await app.fill({ Name: name, 'Daily rate': rate, Overtime: overtime });
    await app.choose('Category', category);
    const isLast = index === crew.length - 1;
    await app.tap(isLast ? 'Save' : 'Save and add another');
    await app.see(isLast ? 'Not marked' : `${index + 1} saved`);
  }
}

/** Fills a delivery of 100 bags of cement at ₹380 from a new supplier, and leaves it unsaved. */
export async function fillDelivery(app, supplier = 'Supplier S') {
  await app.taps('Materials', 'Add delivery', /^Material:/, 'Cement', /^Supplier:/, 'New supplier');
  await app.type('Supplier name', supplier);
  await app.tap('Save');
  await app.control(`Supplier: ${supplier}`).waitFor();
  await app.fill({ Quantity: '100', Rate: '380' });
}

/** A grainy 12-megapixel JPEG, as a phone's camera gives. */
export async function cameraShot({ page }) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 });
    const pen = canvas.getContext('2d');
    const paper = pen.createImageData(3000, 4000);
    const pixels = new Uint32Array(paper.data.buffer);
    for (let at = 0; at < pixels.length; at += 1)
      pixels[at] = 0xffc0c8c8 + 0x010101 * Math.floor(Math.random() * 48);
    pen.putImageData(paper, 0, 0);
    pen.font = '70px serif';
    for (let line = 1; line < 20; line += 1)
      pen.fillText(`Challan 12/${line}   Cement 100 bags at 380.50`, 200, line * 200);
    return canvas.toDataURL('image/jpeg', 0.85).split(',')[1];
  });
  return { name: 'challan.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}
