import { FigureLine, useBalance } from '../../components/Figures.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { PaymentDetails } from '../../components/form/PaymentDetails.js';
import { PickerField } from '../../components/form/PickerField.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useBooks } from '../../contexts/services.js';
import { useSites } from '../../contexts/site.js';
import { useForm } from '../../hooks/useForm.js';
import { movedAdvanceDraft } from '../../queries/wages.js';
import { OptionalInstalment } from '../workers/InstalmentField.js';

function MoveAdvanceForm({ draft }) {
  const { movedAdvances, wages } = useBooks();
  const balance = useBalance();
  const { id, account } = draft;
  const others = useSites().sites.filter((site) => site.id !== draft.siteId);
  const form = useForm({ ...draft, toSiteId: draft.toSiteId ?? (id ? null : others[0]?.id) });
  // A move whose other site was deleted has one half left.
  const arrives = Boolean(form.values.toSiteId);
  return (
    <FormScreen
      title={id ? 'Moved advance' : 'Move advance'}
      subtitle={account.workerName}
      form={form}
      save={movedAdvances.save}
      removal={{ what: 'move', message: 'It is deleted at both sites.', remove: wages.remove }}
    >
      <Card tinted>
        <FigureLine label={`At ${account.siteName}`} value={balance(account.due).value} />
        <Text variant="caption">
          What is moved comes off wages at the new site instead. No cash changes hands.
        </Text>
      </Card>
      <Card>
        {arrives && (
          <PickerField
            label="Move to"
            table={Object.fromEntries(others.map((site) => [site.id, { label: site.name }]))}
            {...form.field('toSiteId')}
          />
        )}
        <MoneyField label="Amount" {...form.field('amount')} />
        <PaymentDetails form={form} withMode={false} />
        {arrives && <OptionalInstalment form={form} />}
      </Card>
    </FormScreen>
  );
}

export const MoveAdvanceScreen = withDraft(movedAdvanceDraft, MoveAdvanceForm);
