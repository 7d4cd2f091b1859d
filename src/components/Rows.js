// The two ways in which a list keeps only some of its rows drawn.
import { FlashList } from '@shopify/flash-list';
import { use, useRef, useState } from 'react';
import { Dimensions, FlatList } from 'react-native';
import { createStore } from 'zustand';
import { LockedContext } from '../contexts/shown.js';
import { size } from '../theme/tokens.js';

const SMALL_PHONE_HEIGHT = 640;
const extraRows = () =>
  Math.max(0, Math.ceil((Dimensions.get('window').height - SMALL_PHONE_HEIGHT) / size.row));

// Most lists are left without a scroll, so the rows for a long one are drawn only once one begins.
const SCREENS_EACH_WAY = { atRest: 1, scrolled: 4 };

/** The quicker to open. `fits` is the most rows that a small phone shows under the header. */
export function WindowedRows({ fits = 8, ...list }) {
  const [state, setState] = useState('atRest');
  const screenful = fits + extraRows();
  return (
    <FlatList
      {...list}
      strictMode
      initialNumToRender={screenful}
      maxToRenderPerBatch={state === 'atRest' ? screenful : undefined}
      windowSize={2 * SCREENS_EACH_WAY[state] + 1}
      onScroll={() => setState('scrolled')}
    />
  );
}

// A new row at the top must push the rest down, or it would arrive out of sight.
const UNANCHORED = { disabled: true };
// By default the screen fills two rows at a time, and is measured after each pair.
const WHOLE_SCREEN = { initialDrawBatchSize: 12 };

function Recycler({ kindOf, place, ...list }) {
  const rows = useRef(null);
  const [{ firstRow }] = useState(place.getState);
  return (
    <FlashList
      {...list}
      ref={rows}
      getItemType={kindOf}
      drawDistance={3 * size.row}
      maintainVisibleContentPosition={UNANCHORED}
      overrideProps={WHOLE_SCREEN}
      initialScrollIndex={firstRow > 0 && firstRow < list.data.length ? firstRow : undefined}
      onScroll={() => place.setState({ firstRow: rows.current?.getFirstVisibleIndex() })}
    />
  );
}

/**
 * The quicker to scroll, for rows of many controls. One that scrolls away is reused for another of its
 * `kindOf(row)`, so a row may hold no state and no text field.
 */
export function RecycledRows(list) {
  const [place] = useState(() => createStore(() => ({ firstRow: 0 })));
  // Behind the lock every row measures nothing, so all would seem to fit and be drawn for good.
  return !use(LockedContext) && <Recycler {...list} place={place} />;
}
