import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { PickerField } from '../../components/form/PickerField.js';
import { NameField, TextField } from '../../components/form/TextField.js';
import { CheckField, SwitchField, toggled } from '../../components/form/Toggles.js';
import { useSaveAnother } from '../../components/form/useSaveAnother.js';
import { Card, Row } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { Text } from '../../components/Text.js';
import { CATEGORIES } from '../../constants/kinds.js';
import { useBooks } from '../../contexts/services.js';
import { useSites } from '../../contexts/site.js';
import { workerDraft } from '../../queries/workers.js';
import { ratesDiffer } from '../../services/workers/rates.js';
import { RATE_QUESTION } from '../../services/workers/workers.js';
import { tidy } from '../../utils/text.js';
import { OpeningFields } from './OpeningFields.js';
import { FixPreview, RaiseFields, RateFields } from './RateFields.js';
import { useRatesForm } from './useRatesForm.js';

function RateQuestion({ form, rates }) {
  const { id: workerId, reason } = form.values;
  const { title, choices } = RATE_QUESTION;
  const change = { workerId, reason, ...rates };
  return (
    <>
      <Text variant="label">{title}</Text>
      <Segments chips label={title} options={choices} {...form.field('reason')} />
      {reason === 'raise' && <RaiseFields form={form} change={change} />}
      {reason === 'fix' && <FixPreview change={change} />}
    </>
  );
}

function WorkerForm({ draft }) {
  const { workers } = useBooks();
  const { sites } = useSites();
  const { form, rates, startAnother } = useRatesForm(draft);
  const { values } = form;
  const { added, saving } = useSaveAnother(
    form,
    (typed) => workers.save({ ...typed, ...rates }),
    // A crew shares its category, rates and sites, so those stay for the next worker.
    () => startAnother({ name: '', phone: '', opening: '', isAdvance: false, instalment: '' }),
  );

  return (
    <FormScreen
      title={draft.id ? 'Edit worker' : 'New worker'}
      subtitle={added.length > 0 && `${added.length} saved, last ${tidy(added.at(-1).name)}`}
      form={form}
      {...saving}
      removal={{
        what: 'worker',
        message: 'A worker with no entries is removed from every site.',
        remove: workers.remove,
        withItsPage: true,
      }}
    >
      <Card>
        <NameField key={added.length} label="Name" autoFocus={!draft.id} {...form.field('name')} />
        <Row top>
          <PickerField half label="Category" table={CATEGORIES} {...form.field('category')} />
          <NameField half label="Trade" {...form.field('trade')} />
        </Row>
        <RateFields form={form} rates={rates} />
        {draft.id && ratesDiffer(rates, draft) && <RateQuestion form={form} rates={rates} />}
        <TextField label="Phone" inputMode="tel" {...form.field('phone')} />
        <MoreDetails open={values.opening}>
          <OpeningFields
            form={form}
            label="Opening balance"
            hint={`Already owed or advanced at ${sites.find(({ id }) => id === draft.siteId)?.name}`}
          />
        </MoreDetails>
      </Card>
      <Card title="Works at">
        {sites.map(({ id, name }) => (
          <CheckField
            key={id}
            label={name}
            value={values.siteIds.includes(id)}
            onChange={() => form.set({ siteIds: toggled(values.siteIds, id) })}
          />
        ))}
        <SwitchField
          label="Active"
          hint="Turn off when they leave. Their history stays."
          {...form.field('active')}
        />
      </Card>
    </FormScreen>
  );
}

export const WorkerFormScreen = withDraft(workerDraft, WorkerForm);
