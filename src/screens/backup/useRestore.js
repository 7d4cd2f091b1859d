import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Progress } from '../../components/Progress.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useServices } from '../../contexts/services.js';
import { useAction, useAttempt } from '../../hooks/useAction.js';
import { formatMoment } from '../../utils/dates.js';
import { counted } from '../../utils/text.js';
import { ReplaceDialog } from './ReplaceDialog.js';
import { Transfers } from './Transfers.js';
import { UpgradeProgress } from './UpgradeScreen.js';

const CHECKING = 'Checking the backup';
const RESTORED = 'Your books are restored';

const WAY_BACK = {
  title: RESTORED,
  message: 'The books that you had are kept. You can go back to them now, or later under Restore.',
  choices: [{ value: 'back', label: 'Go back to the earlier books' }],
  cancel: 'OK',
};

const LOCK_AGAIN = {
  title: 'Turn on the app lock?',
  message: 'The lock is not part of a backup, so it is off on this phone.',
  action: 'Turn on',
  cancel: 'Not now',
};

const roomQuestion = (backups) => ({
  title: 'Make room for the restore?',
  message: `The phone is nearly full. This deletes ${counted(backups.length, 'other backup')}:\n\n${backups.map(({ at }) => formatMoment(at)).join('\n')}`,
  action: 'Delete',
  danger: true,
});

/** From an inspected backup on: the question, the swap, and what is offered after it. */
function useReplace() {
  const { inspectBackup, discardInspection, restore, lock } = useServices();
  const { notify, ask, wait, present } = useOverlays();
  const attempt = useAttempt();

  const inspect = (source, watchers) =>
    inspectBackup(source, { ...watchers, agreeToRoom: (backups) => ask(roomQuestion(backups)) });

  async function replace(backup) {
    if (!(await present((close) => <ReplaceDialog backup={backup} close={close} />)))
      return discardInspection(backup);
    const earlier = await wait('Restoring', () => restore(backup));
    if (!earlier) notify(RESTORED);
    else if (await ask(WAY_BACK)) return replace(await wait(CHECKING, () => inspect(earlier.uri)));
    if (backup.offersLock && (await ask(LOCK_AGAIN)))
      await attempt(() => lock.setEnabled(true), 'App lock');
  }
  return { inspect, replace };
}

/**
 * `restore(find)` checks, describes, confirms and restores the backup that `find` resolves to.
 * Leaving the screen abandons it. `progress` is what to show meanwhile.
 */
export function useRestore() {
  const { inspect, replace } = useReplace();
  const { notify } = useOverlays();
  const [act, busy] = useAction();
  const [check, setCheck] = useState(null);
  const running = useRef(null);
  useFocusEffect(useCallback(() => () => running.current?.abort(), []));

  async function run(find) {
    running.current = new AbortController();
    const { signal } = running.current;
    const source = await find();
    if (!source) return;
    setCheck({});
    const found = await inspect(source, { signal, onProgress: (done) => setCheck({ done }) })
      .catch((error) => (signal.aborted ? null : Promise.reject(error)))
      .finally(() => setCheck(null));
    if (found?.holds) await replace(found);
    else if (found) notify(`${counted(found.photosAdded, 'photo')} added to your books`);
  }

  const progress =
    check?.done === undefined ? (
      <Transfers>
        <Progress label={CHECKING} />
      </Transfers>
    ) : (
      <UpgradeProgress label="Updating this older backup" done={check.done} />
    );
  return {
    restore: (find) => act(() => run(find), 'Not restored'),
    busy,
    progress: check && progress,
  };
}
