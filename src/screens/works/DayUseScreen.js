import { EmptyState } from '../../components/EmptyState.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { Card } from '../../components/Layout.js';
import { useBooks } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useForm } from '../../hooks/useForm.js';
import { useLink } from '../../hooks/useLink.js';
import { useRead } from '../../queries/useRead.js';
import { dayUseDraft, dayUseSheet } from '../../queries/works.js';
import { formatQuantity } from '../../utils/quantity.js';
import { CountTick } from '../stock/EntryFields.js';
import { SheetDate, SheetLine } from '../stock/SheetFields.js';
import { WorkField, worksRead } from '../stock/WorkField.js';
import { FateFields } from './FateFields.js';

const sheetRead = ({ siteId, date, beforeCount }) => [dayUseSheet, { siteId, date, beforeCount }];

function DayUseForm({ form, answer }) {
  const { consumption } = useBooks();
  const link = useLink();
  const site = useSite();
  const { wasted, lines } = form.values;
  const sheet = answer ?? [];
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
      {shown.length > 0 && (
        <Card>
          <WorkField form={form} />
        </Card>
      )}
      {sheet.length > 0 && (
        <Card>
          <SheetDate
            hint="Leave empty what was not used."
            {...form.field('date')}
            onChange={(day) => form.set({ date: day, beforeCount: undefined })}
          />
          <CountTick form={form} availability={sheet.find(({ couldGoBefore }) => couldGoBefore)} />
          {shown.map(({ material, available }) => (
            <SheetLine
              key={material.id}
              material={material}
              caption={`${formatQuantity(available, material)} on hand`}
              label={wasted ? 'Wasted' : 'Used'}
              field={form.field(`lines.${material.id}.quantity`)}
            />
          ))}
          <MoreDetails>
            <FateFields form={form} />
          </MoreDetails>
        </Card>
      )}
      {answer && shown.length === 0 && (
        <EmptyState
          icon="warehouse"
          message="Nothing is on hand on this day. Add a delivery first, or count what is there."
          action="Count stock already on site"
          {...link('CountSheet')}
        />
      )}
    </FormScreen>
  );
}

// Its read stops as the save starts, which need not redraw a line for every material.
function DayUse({ draft }) {
  const form = useForm(draft);
  const answer = useRead(...sheetRead(form.values), { keep: true });
  return <DayUseForm form={form} answer={answer} />;
}

export const DayUseScreen = withDraft(dayUseDraft, DayUse, (draft) => [
  sheetRead(draft),
  worksRead(draft),
]);
