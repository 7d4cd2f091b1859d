// Takes the README's row of screens from the exported preview.
import { SATURDAY, startPreview } from '../test/support/preview.js';

const SHOTS = [
  [
    [
      'Attendance',
      'Present, Bina Das',
      'Half day, Birju Mondal',
      'Present, Gopal Yadav',
      'Absent, Harpreet Oraon',
    ],
    '1 absent',
  ],
  [['Payday'], /^Pay ₹/],
  [['Back', 'Materials', 'Stock'], 'on hand'],
  [['Suppliers', /^Kaveri/], 'Debit (paid)'],
  [['Back', 'Dashboard'], 'Workers present'],
];

const preview = await startPreview();
const app = await preview.open({
  query: '?sample=usual',
  time: SATURDAY,
  viewport: { width: 360, height: 760 },
  deviceScaleFactor: 1.5,
});
const pictures = [];
for (const [taps, words] of SHOTS) {
  await app.taps(...taps);
  await app.see(words);
  await app.page.clock.runFor(1000);
  pictures.push(
    `<img src="data:image/png;base64,${(await app.page.screenshot()).toString('base64')}">`,
  );
}
await app.page.setViewportSize({ width: SHOTS.length * 378, height: 778 });
await app.page.goto('about:blank');
await app.page.setContent(
  `<style>body { display: flex; margin: 0 } img { width: 360px; margin: 8px; border: 1px solid #9aa5b1; border-radius: 16px }</style>${pictures.join('')}`,
);
await app.page.screenshot({ path: 'docs/screens.png', omitBackground: true });
await preview.stop();
