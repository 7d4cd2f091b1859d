import { useState } from 'react';
import { useOverlays } from '../contexts/overlays.js';
import { useToday } from '../contexts/today.js';
import { formatPeriod, monthOf } from '../utils/dates.js';
import { Stack } from './Layout.js';
import { Segments } from './Segments.js';
import { Text } from './Text.js';

const OPTIONS = [
  { value: 'all', label: 'All time' },
  { value: 'month', label: 'This month' },
  { value: 'custom', label: 'Custom' },
];

/** A `range` of days, open at both ends for all time, and the state behind its RangeFilter. */
export function useRange(startKind = 'all') {
  const today = useToday();
  const [{ kind, custom }, choose] = useState({ kind: startKind });
  const month = { from: monthOf(today).from, to: today };
  return { range: { all: {}, month, custom }[kind], kind, choose, proposal: custom ?? month };
}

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
