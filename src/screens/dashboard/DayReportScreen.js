import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { DateField } from '../../components/form/DateField.js';
import { TextField } from '../../components/form/TextField.js';
import { CheckField } from '../../components/form/Toggles.js';
import { Card, Page } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useMoney, useServices } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useToday } from '../../contexts/today.js';
import { useAction } from '../../hooks/useAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeave } from '../../hooks/useLeave.js';
import { dayReport } from '../../queries/dashboard.js';
import { useRead } from '../../queries/useRead.js';
import { dayMessage } from '../../reports/dayMessage.js';

export function DayReportScreen() {
  const { outbox } = useServices();
  const site = useSite();
  const money = useMoney();
  const [act] = useAction();
  const form = useForm({ date: useToday() });
  const { date, note, withAmounts } = form.values;
  const report = useRead(dayReport, { siteId: site.id, date });
  const message = report && dayMessage(report, { note, money: withAmounts ? money : null });
  const [sharedNote, setSharedNote] = useState();
  useLeave(Boolean(note) && note !== sharedNote);

  async function share() {
    if ((await act(() => outbox.shareText(message), 'Not shared')).saved) setSharedNote(note);
  }
  const sharing = (
    <Button
      mode="contained"
      icon="share-variant-outline"
      label="Share"
      disabled={!message}
      onPress={share}
    />
  );
  return (
    <Screen title="Day report" subtitle={site.name} footer={sharing}>
      <Page>
        <Card>
          <DateField {...form.field('date')} />
          <TextField label="Note" {...form.field('note')} />
          <CheckField label="Include amounts" {...form.field('withAmounts')} />
        </Card>
        {message && (
          <Card tinted>
            <Text>{message}</Text>
          </Card>
        )}
      </Page>
    </Screen>
  );
}

DayReportScreen.opensWith = ({ siteId }, date) => [[dayReport, { siteId, date }]];
