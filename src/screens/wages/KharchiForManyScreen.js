import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { DateField } from '../../components/form/DateField.js';
import { FormProblem, MarkedErrors } from '../../components/form/FormProblem.js';
import { ModeField } from '../../components/form/PickerField.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Fill, Row } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useToday } from '../../contexts/today.js';
import { useUndo } from '../../hooks/useAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeave } from '../../hooks/useLeave.js';
import { useLink } from '../../hooks/useLink.js';
import { useRouteSite } from '../../hooks/useRouteSite.js';
import { useRead } from '../../queries/useRead.js';
import { kharchiSheet } from '../../queries/wages.js';
import { elsewhereWords } from '../../reports/paySlip.js';
import { kharchiTotal } from '../../services/wages/kharchi.js';
import { isTextLarge } from '../../theme/makeStyles.js';
import { size, space } from '../../theme/tokens.js';
import { balanceWords } from '../../utils/money.js';
import { counted, dotted } from '../../utils/text.js';

const styles = StyleSheet.create({
  row: { paddingBottom: space.xs },
  amount: { width: 2 * size.row },
  ownLine: { width: '100%' },
});

const rowKey = ({ workerId }) => workerId;
const pathOf = ({ workerId }) => `amounts.${workerId}`;

function KharchiRow({ worker, ...amount }) {
  const money = useMoney();
  const remark = dotted(
    worker.given > 0 && `Already ${money(worker.given)} that day`,
    ...worker.elsewhere.map((other) => elsewhereWords(other, money)),
  );
  return (
    <Row wrap style={styles.row}>
      <Fill>
        <Text variant="heading">{worker.label}</Text>
        <Text variant="caption">
          {dotted(
            balanceWords(worker.wagesDue, money),
            worker.peshgi > 0 && `peshgi\u00a0${money(worker.peshgi)}`,
          )}
        </Text>
        {Boolean(remark) && (
          <Text variant="tag" tone="warning">
            {remark}
          </Text>
        )}
      </Fill>
      <View style={isTextLarge() ? styles.ownLine : styles.amount}>
        <MoneyField label="Kharchi" aria-label={`Kharchi, ${worker.label}`} {...amount} />
      </View>
    </Row>
  );
}

export function KharchiForManyScreen({ route }) {
  const link = useLink();
  const site = useRouteSite(route);
  const { wages } = useBooks();
  const money = useMoney();
  const offerUndo = useUndo();
  const today = useToday();
  const form = useForm({
    siteId: site.id,
    date: route.params?.date ?? today,
    mode: 'cash',
    amounts: {},
  });
  const { leaveAfter } = useLeave(form.isChanged);
  const { siteId, date, amounts } = form.values;
  const crew = useRead(kharchiSheet, { siteId, date }, { keep: true });
  const { count, total } = kharchiTotal(amounts);
  const sum = `${money(total)} to ${counted(count, 'worker')}`;

  async function give() {
    const { saved, result: ids } = await leaveAfter(() => form.submit(wages.giveKharchi));
    if (saved) offerUndo(`Kharchi of ${sum}`, () => wages.undo({ ids }));
  }

  // The row that is wrong may have been scrolled out of sight.
  const wrong = crew?.find((worker) => form.problem.fields[pathOf(worker)]);
  const message = wrong
    ? `${wrong.label}: ${form.problem.fields[pathOf(wrong)]}`
    : form.problem.message;
  const footer = crew?.length > 0 && (
    <>
      <FormProblem problem={{ fields: {}, message }} />
      <Button mode="contained" label={count ? `Give ${sum}` : 'Give kharchi'} onPress={give} />
    </>
  );
  return (
    <MarkedErrors>
      <Screen onCard title="Kharchi to several" subtitle={site.name} footer={footer}>
        <List
          fits={7}
          rows={crew}
          rowKey={rowKey}
          header={
            <Row top>
              <DateField half {...form.field('date')} />
              <ModeField half {...form.field('mode')} />
            </Row>
          }
          renderRow={(worker) => <KharchiRow worker={worker} {...form.field(pathOf(worker))} />}
          empty={
            <EmptyState
              icon="account-group-outline"
              message="Nobody works at this site yet."
              action="Add or assign workers"
              {...link('AssignWorkers', { siteId })}
            />
          }
        />
      </Screen>
    </MarkedErrors>
  );
}

KharchiForManyScreen.opensWith = ({ siteId, date }, today) => [
  [kharchiSheet, { siteId, date: date ?? today }],
];
