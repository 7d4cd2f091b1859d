import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { DateField } from '../../components/form/DateField.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { NumberField } from '../../components/form/TextField.js';
import { Card, Fill, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useBooks } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useForm } from '../../hooks/useForm.js';
import { countSheet, sheetDraft } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { gapFinding } from '../../reports/stockWording.js';
import { gapAtCount } from '../../services/stock/countSheet.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { size, space } from '../../theme/tokens.js';
import { formatQuantity, unitWord } from '../../utils/quantity.js';
import { GapUsedField, OpeningRateField } from './CountFields.js';
import { useAddMaterial } from './MaterialField.js';
import { WorkField } from './WorkField.js';

const useStyles = makeStyles((colors) => ({
  line: { paddingTop: space.sm, borderTopWidth: size.hairline, borderColor: colors.line },
}));

function SheetLine({ line, form }) {
  const styles = useStyles();
  const { material, book, isOpening } = line;
  const [quantity, rate, gapUsed] = ['quantity', 'rate', 'gapUsed'].map((name) =>
    form.field(`lines.${material.id}.${name}`),
  );
  const gap = gapAtCount(line, quantity.value);
  const finding = gap !== null && gapFinding(gap, gapUsed.value, material);
  return (
    <View role="group" aria-label={material.name} style={styles.line}>
      <Row top>
        <Fill>
          <Text variant="heading">{material.name}</Text>
          <Text variant="caption">
            {isOpening ? 'Opening stock' : `Book: ${formatQuantity(book, material)}`}
          </Text>
          {finding && (
            <Text variant="label" tone={finding.tone}>
              {finding.words}
            </Text>
          )}
        </Fill>
        <NumberField
          half
          label="Counted"
          aria-label={`${material.name} counted`}
          unit={unitWord(material)}
          {...quantity}
        />
      </Row>
      {(gap > 0 || gapUsed.value) && <GapUsedField material={material} {...gapUsed} />}
      {gapUsed.value && (
        <WorkField
          form={form}
          path={`lines.${material.id}.`}
          aria-label={`Work, ${material.name}`}
        />
      )}
      {isOpening && Boolean(quantity.value) && (
        <OpeningRateField label={`${material.name} rate`} material={material} {...rate} />
      )}
    </View>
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
      .map((line) => <SheetLine key={line.material.id} line={line} form={form} />);
  return (
    <FormScreen title="Count everything" subtitle={site.name} form={form} save={counts.saveAll}>
      <Card>
        <Row>
          <Text variant="caption" fill>
            Leave empty what you did not count.
          </Text>
          <DateField half {...form.field('date')} />
        </Row>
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

export const CountSheetScreen = withDraft(sheetDraft, CountSheet);
