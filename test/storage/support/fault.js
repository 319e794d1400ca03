/** A disk error that can be aimed at any one step of an action. */
export function createFault() {
  let stepsLeft = Infinity;

  return {
    /** The storage calls this before each step. A ROLLBACK is never failed. */
    step(sql) {
      if (sql !== 'ROLLBACK' && stepsLeft-- === 0) {
        throw new Error('disk I/O error');
      }
    },

    /**
     * Fails the action's first step, then its second, and so on until it gets
     * through. `check` is handed each failure. Resolves to how many there were.
     */
    async failEachStep(action, check) {
      for (let failures = 0; ; failures++) {
        stepsLeft = failures;
        const [{status, reason}] = await Promise.allSettled([action()]);
        stepsLeft = Infinity;
        if (status === 'fulfilled') {
          return failures;
        }
        await check(reason);
      }
    },
  };
}
