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
