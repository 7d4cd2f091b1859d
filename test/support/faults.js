import { readFileSync, writeFileSync } from 'node:fs';

/**
 * Wraps a device so that one of its file, zip, storage or database steps fails. After a `killed`
 * step, every later one fails too, since a dead app cleans nothing up.
 */
export function withFaults(device) {
  const fault = { countdown: Infinity, killed: false, struck: false };

  function step(name, [first]) {
    const isCleanup = name === 'close' || first === 'ROLLBACK';
    if (isCleanup && !(fault.killed && fault.struck)) return;
    fault.countdown -= 1;
    if (fault.countdown !== 0 && !(fault.killed && fault.struck)) return;
    fault.struck = true;
    throw new Error('The disk is full');
  }

  const wrap = (module) =>
    Object.fromEntries(
      Object.entries(module).map(([name, member]) => {
        if (typeof member !== 'function') return [name, member];
        async function guarded(...args) {
          step(name, args);
          const result = await member(...args);
          return name.startsWith('open') ? wrap(result) : result;
        }
        return [name, guarded];
      }),
    );

  const parts = ['files', 'zip', 'storage', 'sqlite'].map((part) => [part, wrap(device[part])]);
  return {
    device: { ...device, ...Object.fromEntries(parts) },
    /** Runs `work` with its step number `at` failing. `struck` is false once `at` is past its last step. */
    async failing(at, work, killed = false) {
      Object.assign(fault, { countdown: at, killed, struck: false });
      const error = await work().then(
        () => null,
        (thrown) => thrown,
      );
      const { struck } = fault;
      Object.assign(fault, { countdown: Infinity, killed: false });
      return { struck, error };
    },
  };
}

export const CAUSES = [
  ['a full disk', false],
  ['a killed app', true],
];

/**
 * Fails each step of `work` in turn, from the same phone each time, and then runs `check`. `work`
 * gets the failing device, or what `prepare` makes of it. Returns the number of steps.
 */
export async function failEachStep(phone, killed, { prepare = (device) => device, work, check }) {
  const { sqlite, storage } = phone.device;
  await sqlite.dropConnections();
  const saved = {
    database: readFileSync(sqlite.path),
    disk: [...phone.disk],
    settings: await storage.getItem('sahul.settings'),
  };
  const { device, failing } = withFaults(phone.device);
  for (let step = 1; ; step += 1) {
    await sqlite.dropConnections();
    writeFileSync(sqlite.path, saved.database);
    phone.disk.clear();
    for (const [uri, blob] of saved.disk) phone.disk.set(uri, blob);
    await storage.setItem('sahul.settings', saved.settings);

    const prepared = await prepare(device);
    const { struck, error } = await failing(step, () => work(prepared), killed);
    await check(error, `step ${step}`);
    if (!struck) return step;
  }
}
