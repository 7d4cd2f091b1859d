import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles.js';
import { size, space } from '../theme/tokens.js';
import { FigureLine } from './Figures.js';
import { Fill } from './Layout.js';
import { RecycledRows, WindowedRows } from './Rows.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';

const useStyles = makeStyles((colors) => ({
  // The last row can scroll clear of a floating button.
  content: { paddingHorizontal: space.md, paddingBottom: size.field + space.xl },
  header: { gap: space.sm, paddingVertical: space.sm },
  row: { paddingVertical: space.sm, borderBottomWidth: size.hairline, borderColor: colors.line },
  group: { paddingTop: space.sm },
}));

const Gap = () => <View style={useStyles().group} />;

const idOf = ({ id }) => id;

// A new entry moves every row down one place. Those that read the same are not drawn again.
const Drawn = memo(
  function DrawnRow({ row, renderRow }) {
    return renderRow(row);
  },
  (before, now) =>
    before.renderRow === now.renderRow && replaceEqualDeep(before.row, now.row) === before.row,
);

const grouped = (rows, key) =>
  rows.map((row, index) => ({ ...row, startsGroup: row[key] !== rows[index - 1]?.[key] }));

/**
 * A virtualised list, drawn by `renderRow(row)`. `empty` shows once `rows` is known to be. With `groupBy`,
 * a key, each row says whether it `startsGroup`. It takes either `fits` or `kindOf`, for its Rows.
 */
export function List({ rows, renderRow, rowKey = idOf, groupBy, ...rest }) {
  const { header, footer, empty, onEnd, spaced, fits, kindOf } = rest;
  const styles = useStyles();
  if (!rows && !header) return <Fill />;
  const Rows = kindOf ? RecycledRows : WindowedRows;
  return (
    <Rows
      {...(kindOf ? { kindOf } : { fits })}
      data={rows && groupBy ? grouped(rows, groupBy) : rows}
      keyExtractor={rowKey}
      renderItem={({ item }) => <Drawn row={item} renderRow={renderRow} />}
      ListHeaderComponent={
        <View style={(header || rows?.length === 0 || spaced) && styles.header}>{header}</View>
      }
      ListFooterComponent={footer || null}
      ListEmptyComponent={(rows && empty) || null}
      ItemSeparatorComponent={spaced ? Gap : null}
      onEndReached={onEnd}
      // By default only the last two pixels count as the end, and a quick scroll can miss them.
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    />
  );
}

export const ListRow = (props) => <Tap {...props} style={useStyles().row} />;

/** The usual row: a name and an amount, over a line of detail. */
export function EntryRow({ title, value, tone, caption, children, ...press }) {
  return (
    <ListRow {...press}>
      <FigureLine strong label={title} value={value} tone={tone} />
      {Boolean(caption) && <Text variant="caption">{caption}</Text>}
      {children}
    </ListRow>
  );
}

export function GroupHeading({ children }) {
  return (
    <Text variant="label" tone="primary" role="heading" aria-level={2} style={useStyles().group}>
      {children}
    </Text>
  );
}
