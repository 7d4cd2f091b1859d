import { useState } from 'react';
import { useOverlays } from '../contexts/overlays.js';
import { useToday } from '../contexts/today.js';
import { useForm } from '../hooks/useForm.js';
import { period } from '../services/fields.js';
import { formatPeriod, monthOf } from '../utils/dates.js';
import { PeriodFields } from './form/DateField.js';
import { FormDialog } from './form/FormDialog.js';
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

function RangeDialog({ proposal, close }) {
  const today = useToday();
  const form = useForm(proposal);
  return (
    <FormDialog
      title="Choose the dates"
      action="Show"
      form={form}
      save={async (typed) => period(typed, today)}
      close={close}
    >
      <PeriodFields form={form} />
    </FormDialog>
  );
}

export function RangeFilter({ range, kind, choose, proposal }) {
  const { present } = useOverlays();
  async function change(next) {
    if (next !== 'custom') return choose({ kind: next });
    const custom = await present((close) => <RangeDialog proposal={proposal} close={close} />);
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
