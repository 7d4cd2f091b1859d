import { IconButton } from '../../components/Button.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { Card, Fill, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useRead } from '../../queries/useRead.js';
import { rateHistory, workerDraft } from '../../queries/workers.js';
import { ratesWords } from '../../reports/wording.js';
import { formatDay } from '../../utils/dates.js';
import { RateChangeFields, RateFields } from './RateFields.js';

const REMOVAL = {
  title: 'Delete this change?',
  message: 'New marks will take the earlier rates. Days already marked keep theirs.',
  action: 'Delete',
  danger: true,
};

function Rates({ draft }) {
  const { rates } = useBooks();
  const money = useMoney();
  const { ask } = useOverlays();
  const [act] = useAction();
  const workerId = draft.id;
  const form = useForm({ ...draft, workerId });
  const history = useRead(rateHistory, { workerId });
  const remove = async (id) =>
    (await ask(REMOVAL)) && act(() => rates.remove({ id }), 'Not deleted');
  return (
    <FormScreen title="Rates" subtitle={draft.name} form={form} save={rates.change}>
      <Card title="Change the rates">
        <RateFields form={form} />
        <RateChangeFields form={form} workerId={workerId} />
      </Card>
      <Card title="Rates so far">
        {history?.map((rate) => (
          <Row key={rate.id}>
            <Fill>
              <Text variant="label">
                {rate.from ? `From ${formatDay(rate.from)}` : 'From the start'}
              </Text>
              <Text variant="caption">{ratesWords(rate, money)}</Text>
            </Fill>
            {rate.from && (
              <IconButton
                icon="trash-can-outline"
                tone="error"
                label={`Delete the rates from ${formatDay(rate.from)}`}
                onPress={() => remove(rate.id)}
              />
            )}
          </Row>
        ))}
      </Card>
    </FormScreen>
  );
}

export const RatesScreen = withDraft(workerDraft, Rates);
