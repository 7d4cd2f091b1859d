import { DateField } from '../../components/form/DateField.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { NumberField } from '../../components/form/TextField.js';
import { Card, Fill, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useBooks } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useForm } from '../../hooks/useForm.js';
import { useRead } from '../../queries/useRead.js';
import { dayUseDraft, dayUseSheet } from '../../queries/works.js';
import { formatQuantity, unitWord } from '../../utils/quantity.js';
import { CountTick } from '../stock/EntryFields.js';
import { WorkField } from '../stock/WorkField.js';
import { FateFields } from './FateFields.js';

const pathOf = (material) => `lines.${material.id}.quantity`;

function UseLine({ material, available, ...field }) {
  return (
    <Row role="group" aria-label={material.name}>
      <Fill>
        <Text variant="heading">{material.name}</Text>
        <Text variant="caption">{`${formatQuantity(available, material)} on hand`}</Text>
      </Fill>
      <NumberField
        half
        label={unitWord(material)}
        aria-label={`${material.name}, ${unitWord(material)}`}
        {...field}
      />
    </Row>
  );
}

function DayUse({ draft }) {
  const { consumption } = useBooks();
  const site = useSite();
  const form = useForm(draft);
  const { siteId, date, beforeCount, wasted, lines } = form.values;
  const sheet = useRead(dayUseSheet, { siteId, date, beforeCount }, { keep: true }) ?? draft.sheet;
  // A quantity stays in sight even if another date leaves none of its material on hand.
  const shown = sheet.filter(({ material, available }) => available > 0 || lines[material.id]);
  return (
    <FormScreen
      title="Day’s use"
      subtitle={site.name}
      form={form}
      save={consumption.saveAll}
      saveLabel={wasted ? 'Save as wasted' : 'Save'}
      savedMessage={wasted ? 'Waste saved' : 'Use saved'}
    >
      <Card>
        <WorkField form={form} />
      </Card>
      <Card>
        {shown.map(({ material, available }) => (
          <UseLine
            key={material.id}
            material={material}
            available={available}
            {...form.field(pathOf(material))}
          />
        ))}
        {shown.length === 0 && (
          <Text>Nothing is on hand on this day. Add a delivery, or count the stock, first.</Text>
        )}
      </Card>
      <Card>
        <DateField
          {...form.field('date')}
          onChange={(day) => form.set({ date: day, beforeCount: undefined })}
        />
        <CountTick
          form={form}
          name="beforeCount"
          label="Before that day’s count"
          availability={sheet.find(({ hasCount }) => hasCount)}
        />
        <MoreDetails>
          <FateFields form={form} />
        </MoreDetails>
      </Card>
    </FormScreen>
  );
}

export const DayUseScreen = withDraft(dayUseDraft, DayUse);
