import { useState } from 'react';
import { useOverlays } from '../contexts/overlays.js';
import { useToday } from '../contexts/today.js';
import { formatPeriod, monthOf, shiftDay } from '../utils/dates.js';
import { Stack } from './Layout.js';
import { Segments } from './Segments.js';
import { Text } from './Text.js';

const OPTIONS = [
  { value: 'all', label: 'All time' },
  { value: 'month', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'custom', label: 'Custom' },
];

function namedRanges(today) {
  const { from } = monthOf(today);
  return { all: {}, month: { from, to: today }, lastMonth: monthOf(shiftDay(from, -1)) };
}

function choiceOf(start, named) {
  if (typeof start === 'string') return { kind: start };
  const { from, to } = start;
  const kind = Object.keys(named).find((one) => named[one].from === from && named[one].to === to);
  return kind ? { kind } : { kind: 'custom', custom: { from, to } };
}

/**
 * A `range` of days, open at both ends for all time, and the state behind its RangeFilter. It starts
 * from one of the filter's options, or from a `{ from, to }` that another screen handed over.
 */
export function useRange(start) {
  const today = useToday();
  const named = namedRanges(today);
  const [{ kind, custom }, choose] = useState(() => choiceOf(start ?? 'all', named));
  return { range: custom ?? named[kind], kind, choose, proposal: custom ?? named.month };
}

/** The range that `useRange(start)` begins with. */
export const firstRange = (today, start = 'all') =>
  typeof start === 'string' ? namedRanges(today)[start] : { from: start.from, to: start.to };

export function RangeFilter({ range, kind, choose, proposal }) {
  const { chooseRange } = useOverlays();
  async function change(next) {
    if (next !== 'custom') return choose({ kind: next });
    const custom = await chooseRange(proposal);
    if (custom) choose({ kind: next, custom });
  }
  return (
    <Stack>
      <Segments label="Dates" options={OPTIONS} value={kind} onChange={change} />
      {range.from && (
        <Text variant="label" tone="primary" align="center">
          {formatPeriod(range)}
        </Text>
      )}
    </Stack>
  );
}
