import { useState } from 'react';
import { Button, IconButton } from '../../components/Button.js';
import { NumberField } from '../../components/form/TextField.js';
import { Row } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { LOW_UNDER_DAYS } from '../../constants/stock.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks } from '../../contexts/services.js';
import { useSites } from '../../contexts/site.js';
import { useToday } from '../../contexts/today.js';
import { FormDialog } from '../../dialogs/FormDialog.js';
import { useForm } from '../../hooks/useForm.js';
import { entryLink, openEntryLabel, useLink } from '../../hooks/useLink.js';
import { stockRegister } from '../../queries/stock.js';
import { usePages } from '../../queries/useRead.js';
import { formatDay } from '../../utils/dates.js';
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
        hint={`Leave it empty for no level. Sahul also warns when under ${LOW_UNDER_DAYS} days are left.`}
        autoFocus
        {...form.field('quantity')}
      />
    </FormDialog>
  );
}

/** Says why the newest entry is not in the figures, if a wrong clock left it in the future. */
function AheadNotice({ entry }) {
  const today = useToday();
  return (
    entry?.date > today && (
      <Notice
        icon="clock-alert-outline"
        message={`An entry is dated ${formatDay(entry.date)}, which is after today. These figures leave it out until you correct its date.`}
        action={openEntryLabel(entry.opens)}
        {...entryLink(entry.opens)}
      />
    )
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
  const summary = register?.summary;

  const header = summary && (
    <>
      <AheadNotice entry={register.rows[0]} />
      <StockCard summary={summary} />
      <Segments label="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'use' && <UseAndLoss scope={scope} summary={summary} />}
    </>
  );
  const footer = (register?.canReturn || sites.length > 1) && (
    <Row>
      {register?.canReturn && (
        <Button grow mode="outlined" label="Return stock" {...link('ReturnForm', { materialId })} />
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
      title={summary ? `${summary.material.name} register` : 'Register'}
      subtitle={site.name}
      actions={
        summary && (
          <IconButton icon="bell-outline" label="Set a low-stock level" onPress={setLevel} />
        )
      }
      footer={footer}
    >
      <List
        fits={4}
        rows={view === 'entries' ? register?.rows : []}
        onEnd={view === 'entries' ? register?.more : null}
        header={header}
        renderRow={(entry) => <RegisterRow entry={entry} material={summary?.material} />}
      />
    </Screen>
  );
}

RegisterScreen.opensWith = ({ siteId, materialId }) => [[stockRegister, { siteId, materialId }]];
