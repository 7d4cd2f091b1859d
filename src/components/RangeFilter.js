import { useState } from 'react';
import { useOverlays } from '../contexts/overlays.js';
import { useToday } from '../contexts/today.js';
import { useRefilter } from '../queries/useReadAhead.js';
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

// Both ends are named, so that a read's input always shows that it takes dates.
const ALL_TIME = { from: undefined, to: undefined };

function namedRanges(today) {
  const { from } = monthOf(today);
  return { all: ALL_TIME, month: { from, to: today }, lastMonth: monthOf(shiftDay(from, -1)) };
}

/** The days of one of the filter's options, or of a `{ from, to }`. All time is open at both ends. */
export const rangeOf = (today, choice = 'all') =>
  typeof choice === 'string' ? namedRanges(today)[choice] : { from: choice.from, to: choice.to };

function asOption(today, choice) {
  const { from, to } = rangeOf(today, choice);
  const named = Object.entries(namedRanges(today));
  return named.find(([, range]) => range.from === from && range.to === to)?.[0] ?? choice;
}

/** A `range` of days, and the state behind its RangeFilter. It starts from anything that `rangeOf` takes. */
export function useRange(start) {
  const today = useToday();
  const [choice, choose] = useState(() => asOption(today, start));
  const kind = typeof choice === 'string' ? choice : 'custom';
  return { range: rangeOf(today, choice), kind, choose };
}

export function RangeFilter({ range, kind, choose }) {
  const { chooseRange } = useOverlays();
  const today = useToday();
  const refilter = useRefilter();
  async function change(option) {
    const proposal = kind === 'custom' ? range : rangeOf(today, 'month');
    const choice = option === 'custom' ? await chooseRange(proposal) : option;
    if (choice) refilter(rangeOf(today, choice), () => choose(choice));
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
