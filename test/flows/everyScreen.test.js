import assert from 'node:assert/strict';
import axe from 'axe-core';
import { flow } from '../support/flows.js';
import { tourEmptyBooks, tourFullBooks } from '../support/tour.js';

/** Runs in the page: serious accessibility findings, small targets, anything off the side, and covered values. */
async function findFaults() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  // Paper's search icon calls itself a button, but takes no tap.
  const unreached = '[aria-hidden=true], [aria-live], [data-testid=search-bar-icon][aria-disabled]';
  const inFront = [...document.querySelectorAll('[role], [dir=auto]')].filter(
    (element) => element.checkVisibility() && !element.closest(unreached),
  );
  const failing = (fault, isFaulty) =>
    inFront
      .filter((element) => isFaulty(element.getBoundingClientRect(), element))
      .map((element) => `${fault}: ${element.ariaLabel ?? element.textContent}`);
  function isCovered({ top }, element) {
    const label = element.closest('[aria-hidden=true][dir] + div')?.previousElementSibling;
    if (!label || getComputedStyle(label).zIndex !== '1' || element.children.length) return false;
    const textTop = top + parseFloat(getComputedStyle(element).paddingTop);
    return label.getBoundingClientRect().bottom > textTop + 0.5;
  }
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
    ...failing('under its label', isCovered),
  ];
}

const THEMES = {
  'in the light theme': { colorScheme: 'light' },
  'in the dark theme': { colorScheme: 'dark' },
};
const TOURS = {
  empty: [tourEmptyBooks, '', THEMES],
  full: [tourFullBooks, '?sample=usual', { ...THEMES, 'with large text': { largeText: true } }],
};

for (const [books, [tour, query, looks]] of Object.entries(TOURS)) {
  for (const [look, options] of Object.entries(looks)) {
    flow(
      `every screen of ${books} books is accessible ${look}`,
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
      { query, ...options, beforeLoad: (page) => page.addInitScript(axe.source) },
    );
  }
}
