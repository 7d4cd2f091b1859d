// Takes the manual's pictures from the exported preview. Each is a row of stops on the tests' tours.
import { SATURDAY, startPreview } from '../test/support/preview.js';
import { tourEmptyBooks, tourFullBooks } from '../test/support/tour.js';

const PICTURES = {
  overview: ['attendance-past', 'payday', 'stock', 'khata', 'dashboard'],
  'bringing-in': ['first-steps', 'starting-figures', 'supplier-form'],
  attendance: ['attendance', 'whole-crew', 'day-labour'],
  wages: ['payday', 'payday-paid', 'passbook-peshgi'],
  deliveries: ['delivery-new', 'challan', 'pending-rates'],
  stock: ['stock', 'day-use', 'register'],
  works: ['work-form', 'works', 'material-report'],
  khata: ['khata', 'all-sites', 'gang'],
  money: ['dashboard', 'cash-book', 'dues'],
};
const STYLE = `<style>body { display: flex; margin: 0 }
  img { width: 360px; margin: 8px; border: 1px solid #9aa5b1; border-radius: 16px }</style>`;
const PHONE = { time: SATURDAY, deviceScaleFactor: 1.5 };

const preview = await startPreview();
const shots = {};

async function photograph(tour, query) {
  const app = await preview.open({ ...PHONE, query });
  await tour(app, async (stop) => {
    await app.page.clock.runFor(400);
    if (!Object.values(PICTURES).flat().includes(stop)) return;
    await app.page.mouse.move(0, 0);
    shots[stop] = (await app.page.screenshot()).toString('base64');
  });
  return app.page;
}

const [page] = await Promise.all([
  photograph(tourEmptyBooks),
  photograph(tourFullBooks, '?sample=usual'),
]);
await page.goto('about:blank');
for (const [name, stops] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: stops.length * 378, height: 658 });
  await page.setContent(
    STYLE + stops.map((stop) => `<img src="data:image/png;base64,${shots[stop]}">`).join(''),
  );
  await page.screenshot({ path: `docs/screens/${name}.png`, omitBackground: true });
}
await preview.stop();
