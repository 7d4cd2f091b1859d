import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Layout.js';
import { EntryRow, List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { useRead } from '../../queries/useRead.js';
import { rateHistory, workerDetails } from '../../queries/workers.js';
import { formatDay } from '../../utils/dates.js';

export function RatesScreen({ route }) {
  const { workerId } = route.params;
  const link = useLink();
  const money = useMoney();
  const worker = useRead(workerDetails, { id: workerId });
  const history = useRead(rateHistory, { workerId });
  const current = history?.find(({ isCurrent }) => isCurrent);
  const footer = (
    <Row>
      <Button
        grow
        mode="outlined"
        label="Fix a mistake"
        disabled={!current}
        {...link('RateForm', { id: current?.id })}
      />
      <Button grow mode="contained" label="Give a raise" {...link('RateForm', { workerId })} />
    </Row>
  );
  return (
    <Screen title="Rates" subtitle={worker?.name} footer={footer}>
      <List
        rows={history}
        header={
          history?.length > 1 && (
            <Text variant="caption">Tap a raise to fix, re-date or delete it.</Text>
          )
        }
        renderRow={({ id, from, dailyRate, otHourlyRate, isCurrent }) => (
          <EntryRow
            title={from ? `From ${formatDay(from)}` : 'From the start'}
            value={`${money(dailyRate)} a day`}
            {...link('RateForm', { id })}
          >
            <Row wrap between>
              <Text variant="caption">{`Overtime ${money(otHourlyRate)} an hour`}</Text>
              {isCurrent && <Badge label="Today’s rates" />}
            </Row>
          </EntryRow>
        )}
      />
    </Screen>
  );
}

RatesScreen.opensWith = ({ workerId }) => [
  [workerDetails, { id: workerId }],
  [rateHistory, { workerId }],
];
