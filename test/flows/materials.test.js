import assert from 'node:assert/strict';
import { cameraShot, fillDelivery, firstSite, flow } from '../support/flows.js';

flow(
  'a delivery with a photo posts a bill, and no more than is on hand can be used',
  async (app) => {
    await firstSite(app);
    await fillDelivery(app);
    await app.holds('Total', '38,000');
    await app.type('Challan number', '12/3');
    await app.give('Camera', await cameraShot(app));
    await app.control('View photo 1').waitFor();
    await app.taps('Save', 'Stock');
    await app.see('100 bags on hand');

    await app.tap('Use Cement');
    await app.type('Quantity', '120');
    await app.tap('Save');
    await app.see('Only 100 bags on hand');
    await app.taps('Back', 'Discard');
    await app.see(/^100 bags on hand/);

    await app.page.reload();
    await app.taps(
      'Suppliers',
      /^Supplier S/,
      /^Bill ₹38,000.*Cement, 100 bags × ₹380 · Challan 12\/3/,
      'View photo 1',
    );
    await app.see(/^Photo$/);
    const { bytes, height } = await app.page
      .locator('img[src^="blob:"]')
      .last()
      .evaluate(async ({ src }) => {
        const blob = await (await fetch(src)).blob();
        return { bytes: blob.size, height: (await createImageBitmap(blob)).height };
      });
    assert.ok(bytes <= 330_000 && height >= 1200, `${bytes} bytes, ${height} px`);
  },
);

flow('a material’s name stays inside its field, however long', async (app) => {
  await firstSite(app);
  await app.taps('Materials', 'Add delivery');
  for (const name of ['WWWWWWWWWWW', 'Waterproofing compound', 'W'.repeat(60)]) {
    await app.taps(/^Material:/, 'New material');
    await app.type('Material name', name);
    await app.tap('Save');
    const field = await app.control(`Material: ${name}`).boundingBox();
    const text = await app.text(name).boundingBox();
    assert.ok(text.x > field.x && text.x + text.width < field.x + field.width, name);
  }
});

flow('a delivery still saves when the camera is denied', async (app) => {
  await firstSite(app);
  await app.standIn('camera', 'denied');
  await fillDelivery(app);
  await app.tap('Camera');
  await app.see('You can save without a photo');
  await app.taps('OK', 'Save', 'Stock');
  await app.see('100 bags on hand');
});
