import {openStore} from '../../support/openStore';

/** A store whose Setup was saved at `now`, with the values that `plan` takes. */
export async function openAfterSetup(now, ...values) {
  const lull = await openStore({now});
  await lull.setUp(...values);
  return lull;
}

/** A second store on the same database and flags, as after a restart. */
export async function reopen(lull, options) {
  const {clock, database, flagStorage, persistor} = lull;
  await persistor.flush();
  return openStore({now: clock.now(), database, flagStorage, ...options});
}
