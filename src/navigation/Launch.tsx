import {useEffect, type ReactElement} from 'react';
import type {Persistor} from 'redux-persist';
import {PersistGate} from 'redux-persist/integration/react';
import {Backdrop} from '../components/Backdrop';
import {StorageTrouble} from '../screens/StorageTrouble';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {openJournal} from '../store/loadThunks';
import {selectStatus} from '../store/selectors';
import {startTicker} from '../store/ticker';
import {RootStack} from './RootStack';

/** Opens the database and the flags together, then shows the first screen. */
export function Launch({persistor}: {persistor: Persistor}): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectStatus);

  useEffect(() => {
    dispatch(openJournal());
    return dispatch(startTicker());
  }, [dispatch]);

  if (status !== 'ready') {
    return (
      <Backdrop>
        {status !== 'opening' && <StorageTrouble reason={status} />}
      </Backdrop>
    );
  }
  return (
    <PersistGate persistor={persistor} loading={<Backdrop />}>
      <RootStack />
    </PersistGate>
  );
}
