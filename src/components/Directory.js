import { AddButton } from './AddButton.js';
import { EmptyState, NoMatches } from './EmptyState.js';
import { List } from './List.js';

/**
 * A list that the user adds to. While it `isEmpty`, it shows the `message` with one button in place
 * of its header. `adding` is the label and link of that button, and later of the floating one.
 */
export function Directory({ isEmpty, icon, message, adding, header, unmatched, ...list }) {
  const { label, ...link } = adding;
  const hasRecords = Boolean(list.rows) && !isEmpty;
  return (
    <>
      <List
        {...list}
        header={hasRecords && header}
        empty={
          isEmpty ? (
            <EmptyState icon={icon} message={message} action={label} {...link} />
          ) : (
            (unmatched ?? <NoMatches />)
          )
        }
      />
      {hasRecords && <AddButton {...adding} />}
    </>
  );
}
