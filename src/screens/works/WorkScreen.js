import { Button, IconButton } from '../../components/Button.js';
import { FigureLine, FigureLines } from '../../components/Figures.js';
import { Card, Row } from '../../components/Layout.js';
import { EntryRow, List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useLink } from '../../hooks/useLink.js';
import { useRead } from '../../queries/useRead.js';
import { workFigures } from '../../queries/works.js';
import {
  ESTIMATE_NOTE,
  excessWords,
  expectedWords,
  orderWords,
  verdictOf,
  workWords,
} from '../../reports/workWording.js';
import { formatQuantity } from '../../utils/quantity.js';
import { dotted } from '../../utils/text.js';

const lineKey = ({ material }) => material.id;

function MaterialLine({ workId, line }) {
  const link = useLink();
  const money = useMoney();
  const { material, used, expected, excess, wasted, toGo, toOrder, flagged } = line;
  const isAhead = used === 0 && expected !== null;
  const quantity = (figure) => formatQuantity(figure, material);
  return (
    <EntryRow
      title={material.name}
      value={isAhead ? `needs ${expectedWords(line)}` : `${quantity(used)} used`}
      {...link('WorkEntries', { id: workId, materialId: material.id })}
    >
      <FigureLines
        lines={[
          expected !== null && !isAhead && ['Should take', expectedWords(line)],
          excess > 0 && [
            flagged ? 'Flagged excess' : 'Excess',
            excessWords(line, money),
            flagged ? 'warning' : 'text',
          ],
          toGo > 0 && [
            'On hand',
            dotted(quantity(line.onHand), orderWords(line)),
            toOrder > 0 ? 'warning' : 'text',
          ],
          wasted > 0 && ['Wasted, counted as loss', quantity(wasted)],
        ]}
      />
    </EntryRow>
  );
}

function noteOf({ hasEstimate, typeId, extent }) {
  if (hasEstimate) return ESTIMATE_NOTE;
  return typeId && extent
    ? 'Its type has no norms yet.'
    : 'With a type and a size, Sahul shows what it should take.';
}

function Summary({ work }) {
  const money = useMoney();
  const words = workWords(work);
  return (
    <Card>
      <FigureLine strong label={work.name} {...verdictOf(work, money)} />
      {Boolean(words) && <Text>{words}</Text>}
      <Text variant="caption">{noteOf(work)}</Text>
    </Card>
  );
}

function Actions({ work: { id, typeId, extent } }) {
  const link = useLink();
  const next =
    typeId && extent
      ? { label: 'See its norms', ...link('WorkTypeForm', { id: typeId }) }
      : { label: extent ? 'Choose its type' : 'Size this work', ...link('WorkForm', { id }) };
  return (
    <Row>
      <Button grow mode="outlined" {...next} />
      <Button
        grow
        mode="contained"

        label="Add use"
        {...link('DayUse', { workId: id })}
      />
    </Row>
  );
}

export function WorkScreen({ route }) {
  const link = useLink();
  const site = useSite();
  const { id } = route.params;
  const work = useRead(workFigures, { id });
  return (
    <Screen
      title="Work"
      subtitle={site.name}
      actions={<IconButton icon="pencil-outline" label="Edit work" {...link('WorkForm', { id })} />}
      footer={work && <Actions work={work} />}
    >
      <List
        rows={work?.lines}
        rowKey={lineKey}
        header={work && <Summary work={work} />}
        renderRow={(line) => <MaterialLine workId={id} line={line} />}
        empty={<Text variant="caption">Nothing has been used for it yet.</Text>}
      />
    </Screen>
  );
}

WorkScreen.opensWith = ({ id }) => [[workFigures, { id }]];
