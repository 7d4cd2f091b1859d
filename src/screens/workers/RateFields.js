import { FigureLine, FigureLines } from '../../components/Figures.js';
import { DateField } from '../../components/form/DateField.js';
import { MoneyField } from '../../components/form/TextField.js';
import { CheckField } from '../../components/form/Toggles.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useRead } from '../../queries/useRead.js';
import { previewCorrection } from '../../queries/workers.js';
import { formatDay } from '../../utils/dates.js';
import { moreOrLess } from '../../utils/money.js';
import { counted, dotted } from '../../utils/text.js';

const DAYS_LISTED = 10;

export function RateFields({ form, rates }) {
  return (
    <Row top>
      <MoneyField half label="Daily rate" {...form.field('dailyRate')} />
      <MoneyField
        half
        label="Overtime"
        hint="For each hour"
        {...form.field('otHourlyRate', rates.otHourlyRate)}
      />
    </Row>
  );
}

function CorrectionPreview({ changed, difference }) {
  const money = useMoney();
  if (!changed.length) return <Text variant="caption">No wage so far will change.</Text>;
  const lines = changed
    .slice(0, DAYS_LISTED)
    .map((day) => [
      dotted(formatDay(day.date, 'd MMM'), day.siteName),
      `${money(day.was)} to ${money(day.amount)}`,
    ]);
  const rest = changed.slice(DAYS_LISTED);
  const restSites = [...new Set(rest.map(({ siteName }) => siteName))].join(', ');
  return (
    <>
      <FigureLine
        strong
        label={counted(changed.length, 'marked day')}
        value={moreOrLess(difference, money)}
      />
      <FigureLines lines={lines} />
      {rest.length > 0 && (
        <Text variant="caption">{`and ${rest.length} more up to ${formatDay(rest.at(-1).date)}, at ${restSites}`}</Text>
      )}
    </>
  );
}

/** What a fix will do to the marked days. `change` is the input of its save. */
export function FixPreview({ change }) {
  const preview = useRead(previewCorrection, change, { keep: true });
  return preview && <CorrectionPreview {...preview} />;
}

/** The date of a raise, and whether the days already marked take it. An edit that `isFix` leaves no choice. */
export function RaiseFields({ form, change, isFix }) {
  const { from, correctMarked } = form.values;
  const preview = useRead(previewCorrection, { ...change, from }, { keep: true });
  const marked = preview?.days.length;
  return (
    <>
      <DateField
        ahead
        label="New rates apply from"
        hint={preview?.nextFrom && `Until the next raise, on ${formatDay(preview.nextFrom)}`}
        {...form.field('from')}
      />
      {marked > 0 && !isFix && (
        <CheckField
          label="Correct marked days"
          hint={!correctMarked && `Otherwise ${counted(marked, 'marked day')} will not change`}
          {...form.field('correctMarked')}
        />
      )}
      {marked > 0 && (correctMarked || isFix) && <CorrectionPreview {...preview} />}
    </>
  );
}
