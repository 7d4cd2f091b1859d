import { FigureLine, FigureLines } from '../../components/Figures.js';
import { DateField } from '../../components/form/DateField.js';
import { MoneyField } from '../../components/form/TextField.js';
import { CheckField } from '../../components/form/Toggles.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useRead } from '../../queries/useRead.js';
import { previewCorrection, rateHistory } from '../../queries/workers.js';
import { moreOrLess } from '../../reports/wording.js';
import { formatDay } from '../../utils/dates.js';
import { counted, dotted } from '../../utils/text.js';

const DAYS_LISTED = 10;

export function RateFields({ form, suggestedOvertime }) {
  return (
    <Row top>
      <MoneyField half label="Daily rate" {...form.field('dailyRate')} />
      <MoneyField
        half
        label="Overtime"
        hint="For each hour"
        {...form.field('otHourlyRate', suggestedOvertime)}
      />
    </Row>
  );
}

function CorrectionPreview({ days, difference }) {
  const money = useMoney();
  const lines = days
    .slice(0, DAYS_LISTED)
    .map((day) => [
      dotted(formatDay(day.date, 'd MMM'), day.siteName),
      `${money(day.was)} to ${money(day.amount)}`,
    ]);
  return (
    <>
      <FigureLines lines={lines} />
      {days.length > DAYS_LISTED && (
        <Text variant="caption">{`and ${days.length - DAYS_LISTED} more, up to ${formatDay(days.at(-1).date)}`}</Text>
      )}
      <FigureLine strong label="Earned" value={moreOrLess(difference, money)} />
    </>
  );
}

/** From when new rates apply, and whether the days already marked take them. */
export function RateChangeFields({ form, workerId }) {
  const { from, dailyRate, otHourlyRate, correctMarked } = form.values;
  const preview = useRead(
    previewCorrection,
    { workerId, from, dailyRate, otHourlyRate },
    { keep: true },
  );
  const next = useRead(rateHistory, { workerId })?.findLast((rate) => rate.from > from);
  const marked = preview?.days.length;
  return (
    <>
      <DateField
        label="New rates apply from"
        hint={next && `Only until the next change, on ${formatDay(next.from)}`}
        {...form.field('from')}
      />
      {marked > 0 && (
        <CheckField
          label="Correct marked days"
          hint={`${counted(marked, 'marked day')} will ${correctMarked ? 'take the new' : 'keep the old'} rates`}
          {...form.field('correctMarked')}
        />
      )}
      {marked > 0 && correctMarked && <CorrectionPreview {...preview} />}
    </>
  );
}
