import { IconButton } from '../../components/Button.js';
import { DateField } from '../../components/form/DateField.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { PickerField } from '../../components/form/PickerField.js';
import { MoneyField, NameField, TextField } from '../../components/form/TextField.js';
import { Card, Row } from '../../components/Layout.js';
import { SITE_STATUSES } from '../../constants/kinds.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks, useServices } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { useForm } from '../../hooks/useForm.js';
import { siteDraft } from '../../queries/sites.js';
import { DeleteSiteDialog } from './DeleteSiteDialog.js';

function SiteForm({ draft }) {
  const { deleteSite } = useServices();
  const { sites } = useBooks();
  const { present, wait } = useOverlays();
  const [act] = useAction();
  const form = useForm(draft);

  async function offerDeletion(leave) {
    const choice = await present((close) => <DeleteSiteDialog site={draft} close={close} />);
    const work = {
      complete: (confirmed) => sites.save({ ...form.values, status: 'completed', confirmed }),
      delete: () => wait('Taking a safety backup', () => deleteSite(draft.id)),
    }[choice];
    if (work && (await act(work, 'The site is unchanged')).saved) leave();
  }

  return (
    <FormScreen
      title={draft.id ? 'Edit site' : 'New site'}
      form={form}
      save={sites.save}
      actions={(leave) =>
        draft.id && (
          <IconButton
            icon="trash-can-outline"
            tone="error"
            label="Delete site"
            onPress={() => offerDeletion(leave)}
          />
        )
      }
    >
      <Card>
        <NameField label="Site name" autoFocus={!draft.id} {...form.field('name')} />
        <MoneyField label="Budget" {...form.field('budget')} />
        <Row top>
          <DateField half label="Start date" {...form.field('startDate')} />
          <PickerField half label="Status" table={SITE_STATUSES} {...form.field('status')} />
        </Row>
      </Card>
      <Card title="Optional">
        <TextField label="Location" {...form.field('location')} />
        <NameField label="Client name" {...form.field('clientName')} />
        <MoneyField label="Contract value" {...form.field('contract')} />
      </Card>
    </FormScreen>
  );
}

export const SiteFormScreen = withDraft(siteDraft, SiteForm);
