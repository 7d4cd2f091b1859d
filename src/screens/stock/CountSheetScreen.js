import { Button } from '../../components/Button.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { Card } from '../../components/Layout.js';
import { useBooks } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useForm } from '../../hooks/useForm.js';
import { countSheet, sheetDraft } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { gapFinding } from '../../reports/stockWording.js';
import { gapAtCount } from '../../services/stock/countSheet.js';
import { formatQuantity } from '../../utils/quantity.js';
import { GapUsedField, OpeningRateField } from './CountFields.js';
import { useAddMaterial } from './MaterialField.js';
import { SheetDate, SheetLine } from './SheetFields.js';
import { WorkField } from './WorkField.js';

function CountLine({ line, form, autoFocus }) {
  const { material, book, isOpening } = line;
  const [quantity, rate, gapUsed] = ['quantity', 'rate', 'gapUsed'].map((name) =>
    form.field(`lines.${material.id}.${name}`),
  );
  const gap = gapAtCount(line, quantity.value);
  return (
    <SheetLine
      material={material}
      caption={isOpening ? 'Opening stock' : `Book: ${formatQuantity(book, material)}`}
      finding={gap !== null && gapFinding(gap, gapUsed.value, material)}
      label="Counted"
      field={{ ...quantity, autoFocus }}
    >
      {(gap > 0 || gapUsed.value) && <GapUsedField material={material} {...gapUsed} />}
      {gapUsed.value && (
        <WorkField
          form={form}
          path={`lines.${material.id}.`}
          aria-label={`Work, ${material.name}`}
        />
      )}
      {isOpening && Boolean(quantity.value || rate.value) && (
        <OpeningRateField aria-label={`${material.name} rate`} material={material} {...rate} />
      )}
    </SheetLine>
  );
}

function CountSheet({ draft }) {
  const { counts } = useBooks();
  const site = useSite();
  const addMaterial = useAddMaterial();
  const form = useForm(draft);
  const { siteId, date } = form.values;
  const sheet = useRead(countSheet, { siteId, date }, { keep: true });
  const linesOf = (atSite) =>
    sheet
      .filter(({ hasEntries }) => hasEntries === atSite)
      .map((line, _, { length }) => (
        <CountLine
          key={line.material.id}
          line={line}
          form={form}
          autoFocus={atSite && length === 1}
        />
      ));
  return (
    <FormScreen title="Count everything" subtitle={site.name} form={form} save={counts.saveAll}>
      <Card>
        <SheetDate hint="Leave empty what you did not count." {...form.field('date')} />
        {sheet && (
          <>
            {linesOf(true)}
            <MoreDetails label="Other materials" open={!sheet.some(({ hasEntries }) => hasEntries)}>
              {linesOf(false)}
              <Button icon="plus" label="New material" onPress={() => addMaterial('')} />
            </MoreDetails>
          </>
        )}
      </Card>
    </FormScreen>
  );
}

export const CountSheetScreen = withDraft(sheetDraft, CountSheet, ({ siteId, date }) => [
  [countSheet, { siteId, date }],
]);
