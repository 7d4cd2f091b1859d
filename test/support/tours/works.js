export async function full(stop, app) {
  await app.tap('Materials');
  await stop('day-use', ['Day’s use'], 'bags on hand');
  await app.fill({ 'Cement used': '2', 'Steel used': '90,000' });
  await stop('day-use-short', ['Save'], /^Only /, 'Back', 'Discard');
  await stop('works', ['Works'], /^Flagged · /);
  await stop('work', [/Flagged · /], 'Should take');
  await stop('work-entries', [/ used Should take/], /^\d+ bags$/, 'Back');
  await stop('work-form', ['Edit work'], 'should take about', 'Back', 'Back');
  await stop('works-latest', ['Worst first', 'Find a work'], 'Not sized');
  await stop('norms', ['Norms'], 'Brickwork 1:4');
  await stop('norm-form', [/^Brickwork 1:4/], 'Bricks differ', 'Back', 'Back', 'Deliveries');
}

export async function empty(stop, app) {
  await stop('day-use-empty', ['Materials', 'Day’s use'], 'Nothing is on hand', 'Back');
  await stop('works-empty', ['Works'], 'Size a slab');
  await stop('work-new', ['Size a work', 'Give length × breadth'], 'Breadth');
  await app.type('Work name', 'Porch');
  await stop('work-unsized', ['Save'], 'Nothing has been used', 'Back');
  await stop('type-new', ['Norms', 'Add type'], 'Gravel', 'Back', 'Back', 'Deliveries');
}
