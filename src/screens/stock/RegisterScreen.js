import { useState } from 'react';
import { Button, IconButton } from '../../components/Button.js';
import { NumberField } from '../../components/form/TextField.js';
import { Row } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks } from '../../contexts/services.js';
import { useSites } from '../../contexts/site.js';
import { FormDialog } from '../../dialogs/FormDialog.js';
import { useForm } from '../../hooks/useForm.js';
import { useLink } from '../../hooks/useLink.js';
import { stockRegister, stockSummary } from '../../queries/stock.js';
import { usePages, useRead } from '../../queries/useRead.js';
import { quantityText, unitWord } from '../../utils/quantity.js';
import { RegisterRow } from './RegisterRow.js';
import { StockCard } from './StockCard.js';
import { UseAndLoss } from './UseAndLoss.js';

const VIEWS = [
  { value: 'entries', label: 'Entries' },
  { value: 'use', label: 'Use and loss' },
];

function LowLevelDialog({ scope, summary: { material, lowLevel }, close }) {
  const form = useForm({ ...scope, quantity: lowLevel ? quantityText(lowLevel) : '' });
  return (
    <FormDialog
      title="Low-stock level"
      form={form}
      save={useBooks().stock.setLowLevel}
      close={close}
    >
      <NumberField
        label="Warn under"
        unit={unitWord(material)}
        hint="Leave it empty for no level. Sahul also warns when under 3 days are left."
        autoFocus
        {...form.field('quantity')}
      />
    </FormDialog>
  );
}

export function RegisterScreen({ route }) {
  const link = useLink();
  const { site, sites } = useSites();
  const { present } = useOverlays();
  const [view, setView] = useState('entries');
  const { materialId } = route.params;
  const scope = { siteId: site.id, materialId };
  const register = usePages(stockRegister, scope);
  const summary = useRead(stockSummary, scope);
  if (!summary || !register) return null;

  const header = (
    <>
      <StockCard summary={summary} />
      <Segments label="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'use' && <UseAndLoss scope={scope} summary={summary} />}
    </>
  );
  const footer = (summary.delivered > 0 || sites.length > 1) && (
    <Row>
      {summary.delivered > 0 && (
        <Button
          grow
          mode="outlined"
          label="Return to supplier"
          {...link('ReturnForm', { materialId })}
        />
      )}
      {sites.length > 1 && (
        <Button
          grow
          mode="outlined"
          label="Transfer to a site"
          {...link('TransferForm', { materialId })}
        />
      )}
    </Row>
  );
  const setLevel = () =>
    present((close) => <LowLevelDialog scope={scope} summary={summary} close={close} />);
  return (
    <Screen
      title={`${summary.material.name} register`}
      subtitle={site.name}
      actions={<IconButton icon="bell-outline" label="Set a low-stock level" onPress={setLevel} />}
      footer={footer}
    >
      <List
        rows={view === 'entries' ? register.rows : []}
        onEnd={view === 'entries' ? register.more : null}
        firstRows={4}
        header={header}
        renderRow={(entry) => (
          <RegisterRow entry={entry} material={summary.material} rate={summary.rate} />
        )}
      />
    </Screen>
  );
}
