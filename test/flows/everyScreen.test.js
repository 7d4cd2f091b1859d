import assert from 'node:assert/strict';
import axe from 'axe-core';
import { flow } from '../support/flows.js';
import { tourEmptyBooks, tourFullBooks } from '../support/tour.js';

/** Runs in the page: serious accessibility findings, small targets, and anything off the side. */
async function findFaults() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  const inFront = [...document.querySelectorAll('[role], [dir=auto]')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-live]'),
  );
  const failing = (fault, isFaulty) =>
    inFront
      .filter((element) => isFaulty(element.getBoundingClientRect(), element))
      .map((element) => `${fault}: ${element.ariaLabel ?? element.textContent}`);
  return [
    ...violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
    ...failing(
      'under 48 dp',
      ({ width, height }, { role }) =>
        ['button', 'radio', 'tab', 'checkbox'].includes(role) && Math.min(width, height) < 47.5,
    ),
    ...failing('off the side', ({ left, right }) => left < 0 || right > innerWidth),
  ];
}

const TOURS = { empty: [tourEmptyBooks, ''], full: [tourFullBooks, '?sample=usual'] };

for (const [books, [tour, query]] of Object.entries(TOURS)) {
  for (const colorScheme of ['light', 'dark']) {
    flow(
      `every screen of ${books} books is accessible in the ${colorScheme} theme`,
      async (app) => {
        const faults = [];
        await tour(app, async (screen) => {
          // Contrast is judged once a dialog has faded in.
          await app.page.clock.runFor(400);
          for (const fault of await app.page.evaluate(findFaults))
            faults.push(`${screen}: ${fault}`);
        });
        assert.deepEqual(faults, []);
      },
      { query, colorScheme, beforeLoad: (page) => page.addInitScript(axe.source) },
    );
  }
}
