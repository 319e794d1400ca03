import {useState, type ReactElement} from 'react';
import {Provider} from 'react-redux';
import {useServices} from '../contexts/ServicesContext';
import {useToast} from '../contexts/ToastContext';
import {createStore} from '../store/createStore';
import {Launch} from './Launch';

/** Holds the store below the toast, so that it can report a failed flag write. */
export function StoreHost(): ReactElement {
  const services = useServices();
  const toast = useToast();
  const [{store, persistor}] = useState(() =>
    createStore(services, () =>
      toast.show("Couldn't save your preferences. Your phone may be full."),
    ),
  );

  return (
    <Provider store={store}>
      <Launch persistor={persistor} />
    </Provider>
  );
}
