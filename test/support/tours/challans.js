export async function full(stop) {
  await stop('deliveries', ['Materials'], /Challan \d+/);
  await stop('delivery-edit', [/· photo$/], 'Received less');
  await stop('photo', ['View photo 1'], /^Photo$/, 'Back');
  await stop('received-less', [/^Received less/], 'On the challan', 'Back', 'Back');
  await stop('delivery-new', ['Add delivery'], 'New delivery');
  await stop('choose-material', [/^Material:/], 'Choose a material');
  await stop('new-material', ['New material'], 'Material name', 'Cancel', 'Cancel', 'Back');
}

export async function empty(stop) {
  await stop('deliveries-empty', ['Materials'], 'No deliveries yet');
}
