import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { FigureLine } from '../../components/Figures.js';
import { FieldNote } from '../../components/form/FieldNote.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { PickerField } from '../../components/form/PickerField.js';
import { NumberField, TextField } from '../../components/form/TextField.js';
import { Card, Row } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { Text } from '../../components/Text.js';
import { optionsOf } from '../../constants/kinds.js';
import { isArea, WORK_UNITS } from '../../constants/works.js';
import { navigationRef } from '../../contexts/navigation.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { useRead } from '../../queries/useRead.js';
import { workDraft, workEstimate } from '../../queries/works.js';
import { expectedWords, extentWords, supplyWords } from '../../reports/workWording.js';

const USUAL_UNIT = 'sqft';

// With the worst first, a new work may be far down the list.
const openWork = (id) => navigationRef.navigate('Work', { id });

function SizeFields({ form, type }) {
  const { unit, bySides } = form.values;
  const { side, label, thickness } = WORK_UNITS[unit];
  // A thickness that plaster does not need stays in sight until it is emptied.
  const asksThickness = side && (!isArea(type?.unit) || form.values.thickness);
  const field = (name, words, itsUnit) => (
    <NumberField key={name} half label={words} unit={itsUnit} {...form.field(name)} />
  );
  const thicknessField = asksThickness ? field('thickness', 'Thickness', thickness.label) : null;
  return (
    <>
      <Segments label="Unit" options={optionsOf(WORK_UNITS)} {...form.field('unit')} />
      <FieldNote error={form.field('unit').error} />
      {side && bySides ? (
        <>
          <Row top>
            {field('length', 'Length', side)}
            {field('breadth', 'Breadth', side)}
          </Row>
          {thicknessField && <Row top>{thicknessField}</Row>}
        </>
      ) : (
        <Row top>
          {field('size', side ? 'Area' : 'Volume', label)}
          {thicknessField}
        </Row>
      )}
      {side && (
        <Button
          label={bySides ? 'Give the area as one figure' : 'Give length × breadth'}
          onPress={() => form.set({ bySides: !bySides })}
        />
      )}
    </>
  );
}

function Estimate({ extent, lines }) {
  return (
    <Card title={`${extentWords(extent)} should take about`}>
      {lines.map((line) => (
        <View key={line.material.id}>
          <FigureLine
            strong
            tone="primary"
            label={line.material.name}
            value={expectedWords(line)}
          />
          <Text variant="caption" tone={line.toOrder > 0 ? 'warning' : 'muted'}>
            {supplyWords(line)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function estimateRead({ id, siteId, typeId, unit, bySides, size, length, breadth, thickness }) {
  const sizing = { unit: unit ?? USUAL_UNIT, bySides, size, length, breadth, thickness };
  return [workEstimate, Boolean(typeId) && { id, siteId, typeId, ...sizing }];
}

function WorkForm({ draft: { types, ...draft } }) {
  const { works } = useBooks();
  const form = useForm({ ...draft, unit: draft.unit ?? USUAL_UNIT });
  const { id, typeId } = form.values;
  const estimate = useRead(...estimateRead(form.values), { keep: true });
  const typeTable = {
    '': { label: 'Not chosen' },
    ...Object.fromEntries(types.map((type) => [type.id, { label: type.name }])),
  };
  return (
    <FormScreen
      title={id ? 'Edit work' : 'New work'}
      form={form}
      save={works.save}
      onLeft={id ? null : openWork}
      removal={{
        what: 'work',
        message: 'Its name and size will be forgotten.',
        remove: works.remove,
        withItsPage: true,
      }}
    >
      <Card>
        <TextField
          label="Work name"
          placeholder="Such as First floor slab"
          autoFocus={!id}
          {...form.field('name')}
        />
        <PickerField label="Type" table={typeTable} {...form.field('typeId', '')} />
        <SizeFields form={form} type={types.find((type) => type.id === typeId)} />
      </Card>
      {estimate?.lines.length > 0 ? (
        <Estimate {...estimate} />
      ) : (
        <Text variant="caption">
          With a type and a size, Sahul shows what the work should take. They can be given later.
        </Text>
      )}
    </FormScreen>
  );
}

export const WorkFormScreen = withDraft(workDraft, WorkForm, (draft) => [estimateRead(draft)]);
