export async function full(stop, app) {
  await stop('deliveries', ['Materials'], /Challan \d+/);
  await stop('challan', [/^Steel, Binding wire \(4 items\)/], 'Round-off');
  await app.input('Challan number').scrollIntoViewIfNeeded();
  await stop('challan-foot', [], 'Total as billed');
  await stop('challan-item', [/^2\. Steel/], 'Adds to stock');
  await stop('item-menu', ['Move or remove item 2'], 'Remove item', 'Cancel');
  await stop('photo', ['View photo 1'], /^Photo$/, 'Back');
  await stop('which-item', [/^Received less/], 'Which item?');
  await stop('received-less', ['Steel, 620 kg'], 'On the challan', 'Back', 'Back');
  await stop('pending-rates', [/^Fill in rates/, 'A rate for each load'], '2 trucks', 'Back');
  await stop('delivery-new', ['Add delivery'], 'New delivery');
  await stop('choose-supplier', [/^Supplier:/], 'Bought for cash', 'Cancel');
  await stop('choose-material', [/^Material:/], 'Choose a material');
  await stop('new-material', ['New material'], 'Material name', 'Cancel', 'Steel');
  await app.fill({ Quantity: '100', Rate: '95' });
  await stop('rate-jump', [], 'above their last rate', 'Back', 'Discard');
}

export async function empty(stop) {
  await stop('deliveries-empty', ['Materials'], 'No deliveries yet');
  await stop('delivery-errors', ['Add delivery', 'Save'], 'Choose a supplier', 'Back');
}
