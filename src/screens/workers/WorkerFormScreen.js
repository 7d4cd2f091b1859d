import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { PickerField } from '../../components/form/PickerField.js';
import { NameField, TextField } from '../../components/form/TextField.js';
import { CheckField, SwitchField, toggled } from '../../components/form/Toggles.js';
import { Card, Row } from '../../components/Layout.js';
import { CATEGORIES } from '../../constants/kinds.js';
import { useBooks, useSetting } from '../../contexts/services.js';
import { useSites } from '../../contexts/site.js';
import { useForm } from '../../hooks/useForm.js';
import { workerDraft } from '../../queries/workers.js';
import { ratesDiffer, suggestOvertimeRate } from '../../services/workers/workers.js';
import { tidy } from '../../utils/text.js';
import { RateChangeFields, RateFields } from './RateFields.js';

function WorkerForm({ draft }) {
  const { workers } = useBooks();
  const { sites } = useSites();
  const hoursPerDay = useSetting('hoursPerDay');
  const form = useForm(draft);
  const [added, setAdded] = useState([]);
  const { values } = form;
  const otHourlyRate = values.otHourlyRate ?? suggestOvertimeRate(values.dailyRate, hoursPerDay);
  const save = (typed) => workers.save({ ...typed, otHourlyRate });
  const isCrewDone = added.length > 0 && !form.isChanged;

  // A crew shares its category, rates and sites, so those stay for the next worker.
  async function saveAndContinue() {
    if (!(await form.submit(save)).saved) return;
    setAdded([...added, tidy(values.name)]);
    form.restart({ ...values, name: '', phone: '' });
  }

  return (
    <FormScreen
      title={draft.id ? 'Edit worker' : 'New worker'}
      subtitle={added.length > 0 && `${added.length} saved, last ${added.at(-1)}`}
      form={form}
      save={isCrewDone ? () => {} : save}
      saveLabel={isCrewDone ? 'Done' : 'Save'}
      secondary={
        !draft.id && (
          <Button grow mode="outlined" label="Save and add another" onPress={saveAndContinue} />
        )
      }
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
        <RateFields form={form} suggestedOvertime={otHourlyRate} />
        {draft.id && ratesDiffer(values, draft) && (
          <RateChangeFields form={form} workerId={draft.id} />
        )}
        <TextField label="Phone" inputMode="tel" {...form.field('phone')} />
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
