import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState.js';
import { FigureLine } from '../../components/Figures.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card, Fill, Row } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { pendingRates } from '../../queries/challans.js';
import { challanWords } from '../../reports/wording.js';
import { groupPrice } from '../../services/challans/pending.js';
import { formatDay } from '../../utils/dates.js';
import { formatQuantity, oneUnit } from '../../utils/quantity.js';
import { counted, dotted } from '../../utils/text.js';
import { GstField, RateJump } from './RateFields.js';

const paperOf = (line) => dotted(formatDay(line.date, 'd MMM'), challanWords(line));

function LoadRate({ form, line, group, sharedRate }) {
  const rate = form.field(`ownRates.${line.id}`, sharedRate);
  return (
    <>
      <Row>
        <Fill>
          <Text>{formatQuantity(line.typedQuantity, line)}</Text>
          <Text variant="caption">{paperOf(line)}</Text>
        </Fill>
        <MoneyField half label="Rate" aria-label={`Rate on ${paperOf(line)}`} {...rate} />
      </Row>
      {rate.value !== sharedRate && (
        <RateJump rate={rate.value} line={line} earlier={group.earlier} />
      )}
    </>
  );
}

function MaterialRate({ form, group, at }) {
  const money = useMoney();
  const { lines, materialName } = group;
  const rate = form.field(`groups.${at}.rate`);
  const gst = form.field(`groups.${at}.gst`);
  const price = groupPrice(group, form.values.groups[at], form.values.ownRates);
  return (
    <Card role="group" aria-label={`${materialName} from ${group.supplierName}`}>
      <FigureLine strong label={materialName} value={formatQuantity(group.quantity, group)} />
      <Text variant="caption">
        {dotted(
          group.supplierName,
          lines.length > 1 ? counted(lines.length, 'load') : paperOf(lines[0]),
        )}
      </Text>
      <Row top>
        <MoneyField
          half
          label="Rate"
          aria-label={`Rate of ${materialName}`}
          hint={`For ${oneUnit(group)}`}
          {...rate}
        />
        <MoreDetails label="GST" open={gst.value}>
          <GstField aria-label={`GST on ${materialName}`} {...gst} />
        </MoreDetails>
      </Row>
      <RateJump rate={rate.value} line={lines[0]} earlier={group.earlier} />
      {lines.length > 1 && (
        <MoreDetails label="A rate for each load">
          {lines.map((line) => (
            <LoadRate key={line.id} form={form} line={line} group={group} sharedRate={rate.value} />
          ))}
        </MoreDetails>
      )}
      {price > 0 && <FigureLine strong label="Comes to" value={money(price)} />}
    </Card>
  );
}

function PendingRates({ draft: { pending, ...draft } }) {
  const navigation = useNavigation();
  const { challans } = useBooks();
  const form = useForm(draft);
  if (!pending.length) {
    return (
      <Screen title="Pending rates">
        <EmptyState
          icon="truck-outline"
          message="Every challan has its rates."
          action="Go back"
          onPress={navigation.goBack}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title="Pending rates"
      subtitle="Any left empty stay pending"
      form={form}
      save={challans.fillRates}
      savedMessage="Rates saved"
    >
      {pending.map((group, at) => (
        <MaterialRate key={group.lines[0].id} form={form} group={group} at={at} />
      ))}
    </FormScreen>
  );
}

export const PendingRatesScreen = withDraft(pendingRates, PendingRates);
