import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button.js';
import { EmptyState, NoMatches } from '../../components/EmptyState.js';
import { FigureLines } from '../../components/Figures.js';
import { Row } from '../../components/Layout.js';
import { EntryRow, List } from '../../components/List.js';
import { SearchField } from '../../components/SearchField.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { usePages } from '../../queries/useRead.js';
import { workList } from '../../queries/works.js';
import { againstWords, usedWords, verdictOf, workWords } from '../../reports/workWording.js';
import { isTextLarge } from '../../theme/makeStyles.js';
import { dotted } from '../../utils/text.js';

const ORDERS = {
  worst: { label: 'Worst first', next: 'latest' },
  latest: { label: 'Latest first', next: 'worst' },
};
const FEW_WORKS = 3;

const styles = StyleSheet.create({ wholeRow: { minWidth: '100%' } });

function WorkRow({ work }) {
  const link = useLink();
  const money = useMoney();
  const judged = work.lines.filter(({ expected }) => expected !== null);
  const uses = work.hasEstimate ? [] : work.lines.filter(({ used }) => used > 0);
  return (
    <EntryRow
      title={work.name}
      {...verdictOf(work, money)}
      caption={dotted(work.flagged && 'Flagged', workWords(work), ...uses.map(usedWords))}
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
  const rows = works?.rows ?? [];
  const isLong = rows.length > FEW_WORKS || isFinding;
  const header = (rows.length > 0 || isFinding) && (
    <>
      <Row wrap>
        <Text variant="caption" fill style={isTextLarge() && styles.wholeRow}>
          {isFinding || rows.some(({ hasEstimate }) => hasEstimate)
            ? 'Estimates only, apart from counted loss.'
            : 'Size a work to see what it should take.'}
        </Text>
        {isLong && (
          <Button
            icon="swap-vertical"
            label={ORDERS[order].label}
            onPress={() => setOrder(ORDERS[order].next)}
          />
        )}
        {isLong && !isFinding && (
          <IconButton icon="magnify" label="Find a work" onPress={() => setFinding(true)} />
        )}
      </Row>
      {isFinding && (
        <SearchField autoFocus label="Search works" value={search} onChange={setSearch} />
      )}
    </>
  );
  return (
    <List
      fits={4}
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

WorkList.opensWith = ({ siteId }) => [[workList, { siteId, search: '', order: 'worst' }]];
