import { useState } from 'react';
import { IconButton } from '../../components/Button.js';
import { EmptyState, NoMatches } from '../../components/EmptyState.js';
import { FigureLines } from '../../components/Figures.js';
import { Row } from '../../components/Layout.js';
import { EntryRow, List } from '../../components/List.js';
import { SearchField } from '../../components/SearchField.js';
import { Segments } from '../../components/Segments.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { usePages } from '../../queries/useRead.js';
import { workList } from '../../queries/works.js';
import {
  againstWords,
  ESTIMATE_NOTE,
  usedWords,
  verdictOf,
  workWords,
} from '../../reports/workWording.js';
import { dotted } from '../../utils/text.js';

const ORDERS = [
  { value: 'worst', label: 'Worst first' },
  { value: 'latest', label: 'Latest first' },
];

function WorkRow({ work }) {
  const link = useLink();
  const money = useMoney();
  const judged = work.lines.filter(({ expected }) => expected !== null);
  const unjudged = work.lines.filter(({ expected, used }) => expected === null && used > 0);
  return (
    <EntryRow
      title={work.name}
      {...verdictOf(work, money)}
      caption={dotted(work.flagged && 'Flagged', workWords(work), ...unjudged.map(usedWords))}
      {...link('Work', { id: work.id })}
    >
      <FigureLines
        lines={judged.map((line) => [
          line.material.name,
          againstWords(line),
          line.flagged ? 'warning' : 'muted',
        ])}
      />
    </EntryRow>
  );
}

export function WorkList({ siteId }) {
  const link = useLink();
  const [isFinding, setFinding] = useState(false);
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState('worst');
  const works = usePages(workList, { siteId, search, order });
  const header = (works?.rows.length !== 0 || isFinding) && (
    <>
      <Row>
        <Text variant="caption" fill>
          {ESTIMATE_NOTE}
        </Text>
        {!isFinding && (
          <IconButton icon="magnify" label="Search or sort" onPress={() => setFinding(true)} />
        )}
      </Row>
      {isFinding && (
        <>
          <SearchField label="Search works" value={search} onChange={setSearch} />
          <Segments label="Order" options={ORDERS} value={order} onChange={setOrder} />
        </>
      )}
    </>
  );
  return (
    <List
      rows={works?.rows}
      onEnd={works?.more}
      header={header}
      renderRow={(work) => <WorkRow work={work} />}
      empty={
        search ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="ruler-square"
            message="Size a slab or a wall to see what it should take, and whether it took more."
            action="Size a work"
            {...link('WorkForm')}
          />
        )
      }
    />
  );
}
