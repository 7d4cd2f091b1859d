export async function full(stop) {
  await stop('more', ['More'], 'This site');
  await stop('materials', ['Materials and units'], 'Gravel');
  await stop('material-form', [/^Cement/], 'Fixed, because', 'Back', 'Back');
  await stop('settings', ['Settings'], 'App lock');
  await stop('contractor', [/^Name on printouts/], 'Your name or firm', 'Cancel');
  await stop('currency', [/^Currency symbol/], 'not converted', 'Cancel', 'Back');
}

export async function empty(stop) {
  await stop('more-empty', ['More'], 'This site');
}
