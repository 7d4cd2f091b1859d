import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import * as field from '../../src/services/fields.js';
import { PREFERENCE_RULES } from '../../src/services/preferences.js';
import { amountInWords, balanceWords, parseMoney } from '../../src/utils/money.js';
import { multiplyDivide } from '../../src/utils/numbers.js';
import { formatQuantity, parseQuantity, quantityText } from '../../src/utils/quantity.js';
import { matches, nameKeyOf } from '../../src/utils/text.js';
import { rupees } from '../support/books.js';

test('an amount reads the same however people write it', () => {
  const ways = [
    '1200.5',
    '1,200.50',
    '₹ 1,200.50',
    'Rs.1200.50/-',
    'rs 1200.5 /=',
    'INR 1 200.50',
    '१,२००.५०',
    '১২০০.৫',
    '௧௨௦௦.௫',
    '１２００．５',
    '\u200e1,\u00a0200 . 50\n',
    '₨ 1200.5',
    'रु. १२००.५',
    '1200.50 rupees',
    '₹. 1200.50',
    '1200.50 रु०',
    'रु०1,200.5',
  ];
  for (const typed of ways) assert.equal(parseMoney(typed), 120050, typed);
  assert.deepEqual(['Rs.50', '₹.50', '500.', '007'].map(parseMoney), [5000, 50, 50000, 700]);
});

test('an amount that could mean two things is refused with its cause', () => {
  const causes = [
    ['62,50', /comma is out of place/],
    ['0,500', /comma/],
    ['62 50', /space is out of place/],
    ['1.200,50', /after the decimal/],
    ['12.500.50', /more than one decimal/],
    ['15k', /letters/],
    ['1e5', /letters/],
    ['2 lakh', /letters/],
    ['1/2', /digits only/],
    ['2½', /digits only/],
    ['10²', /digits only/],
    ['-500', /minus/],
    ['500-', /minus/],
    ['(500)', /minus/],
    ['10.500', /two decimals/],
    ['₹', /Enter a number/],
    ['9'.repeat(400), /1,000 crore/],
  ];
  for (const [typed, cause] of causes) assert.throws(() => parseMoney(typed), cause, typed);
  assert.throws(() => parseQuantity('0.0005'), /three decimals/);
  assert.throws(() => parseQuantity('1,00,00,000.001'), /1 crore/);
});

test('whatever is shown reads back as the same figure', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e12 }),
      fc.integer({ min: 0, max: 1e10 }),
      (paise, quantity) => {
        assert.equal(parseMoney(rupees(paise)), paise);
        assert.equal(parseQuantity(quantityText(quantity)), quantity);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('figures are shown the Indian way', () => {
  assert.deepEqual([500000000, 27778, 5, 0].map(rupees), ['₹50,00,000', '₹277.78', '₹0.05', '₹0']);
  assert.deepEqual(
    [50000, -60000, 0].map((paise) => balanceWords(paise, rupees)),
    ['₹500 due', 'advance ₹600', 'Nothing due'],
  );
  assert.deepEqual([9999999, 500000000, 1234567850].map(amountInWords), [
    '',
    '50 lakh',
    '1 crore 23 lakh 45 thousand 678.50',
  ]);
  assert.equal(formatQuantity(2500, { unit: 'tonne' }), '2.5 tonnes');
});

test('a product past 2^53 is rounded once, and a float is never taken for money', () => {
  assert.equal(multiplyDivide(999999999999, 9999999995, 9999999990), 1000000000499);
  assert.throws(() => rupees(0.5), TypeError);
});

test('a form gets all of its errors at once, and limits count characters', () => {
  const rules = { name: field.name, note: field.note, date: field.dayUpTo('2026-03-14') };
  assert.throws(
    () => field.read({ name: '\u200b', note: 'x'.repeat(501), date: '2026-02-30' }, rules),
    {
      fields: {
        name: 'Enter a name',
        note: 'Use at most 500 characters. This has 501',
        date: 'Choose a date',
      },
    },
  );
  assert.equal(field.name('🧱'.repeat(60)).length, 120);
});

test('settings refuse what would garble an amount or a rate', () => {
  assert.deepEqual(field.read({ currencySymbol: ' Rs. ', hoursPerDay: '८.५' }, PREFERENCE_RULES), {
    currencySymbol: 'Rs.',
    hoursPerDay: 8.5,
    contractorName: '',
    contractorPhone: '',
  });
  for (const symbol of ['', '1', '.', '-', 'rupees'])
    assert.throws(() => PREFERENCE_RULES.currencySymbol(symbol), { name: 'Refusal' });
  for (const hours of ['0', '25', '7.555'])
    assert.throws(() => PREFERENCE_RULES.hoursPerDay(hours), /from 1 to 24/);
  assert.throws(() => PREFERENCE_RULES.hoursPerDay('8.30'), /30 minutes is 8.5/);
  assert.throws(() => PREFERENCE_RULES.contractorPhone('ask Raju'), /digits/);
});

test('a name or a phone number is found however it was written, and an invisible name is none', () => {
  assert.equal(nameKeyOf('R.K. Traders'), nameKeyOf('r. k.  traders'));
  assert.equal(nameKeyOf('Ward ९'), nameKeyOf('ward 9'));
  for (const search of ['9876543210', '098765-43210', '+91 98765', '919876543210', '९८७६५'])
    for (const phone of ['+91 98765 43210', '98765-43210'])
      assert.ok(matches(search, phone), search);
  for (const [search, name] of [
    ['rk tr', 'R. K. Traders'],
    ['R.K.', 'RK Traders'],
    ['dsouza', 'D’Souza'],
    ['bar bender', 'Bar-bender'],
  ])
    assert.ok(matches(search, name), search);
  assert.equal(matches('125', '12.5 mm'), false);
  assert.equal(matches('9876543211', '+91 98765 43210'), false);
  for (const unseen of ['\u3164', '\u2800 \u200d', '\ufe0f', '\ud83e', '\ufffd'])
    assert.throws(() => field.name(unseen), /Enter a name/);
});
