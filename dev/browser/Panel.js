import { BEHAVIOURS, behaviourOf, setBehaviour } from './behaviour.js';
import { device } from './device.js';
import { loadDatabaseFile, wipeAndLoad } from './prepare.js';
import { driveStore } from './stores.js';

const replaceBooks = (search) => () =>
  confirm('Erase the books, photos and backups in this preview?') && wipeAndLoad(search);

export function Panel() {
  return (
    <aside
      style={{
        display: 'grid',
        alignContent: 'start',
        gap: 10,
        width: 260,
        padding: 24,
        overflow: 'auto',
        font: '14px system-ui',
        color: '#111',
      }}
    >
      <b>Preview controls</b>
      <button onClick={replaceBooks('?sample=usual')}>Load the usual sample books</button>
      <button onClick={replaceBooks('?sample=large')}>Load the large sample books</button>
      <button onClick={replaceBooks()}>Wipe the data, as a reinstall does</button>
      <button onClick={() => loadDatabaseFile(device)}>Replace the database with a .db file</button>
      <button onClick={() => driveStore.clear()}>Empty the drive’s folder</button>
      <b>Stand-ins</b>
      {Object.entries(BEHAVIOURS).map(([name, { label, choices }]) => (
        <label key={name} style={{ display: 'flex', justifyContent: 'space-between' }}>
          {label}
          <select
            defaultValue={behaviourOf(name)}
            onChange={({ target }) => setBehaviour(name, target.value)}
          >
            {choices.map((choice) => (
              <option key={choice}>{choice}</option>
            ))}
          </select>
        </label>
      ))}
      <span>Reload to see a database fail to open. Anything shared arrives as a download.</span>
    </aside>
  );
}
