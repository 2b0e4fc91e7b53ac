import noop from 'lodash/noop';
import {DELETION_MARKERS} from '../../core/account/deletion';
import {eraseAccountFromPhone} from '../redux/thunks/accountThunks';
import {finishAccountDeletion, selectIsDeletionRequested} from '../redux/thunks/deletionThunks';
import type {Session} from './openSession';

/** Makes `session` erase its local data when the account is deleted, here or on another phone. */
export function watchAccountDeletion(session: Session): Session {
  const {store, services} = session;
  const unsubscribe = services.database.listen(DELETION_MARKERS, 0, {
    onPage: noop,
    onCurrent(markers) {
      if (markers.length > 0) {
        store.dispatch(finishAccountDeletion());
      }
    },
    onDisconnect: noop,
    onError: noop,
  });

  return {
    ...session,
    async close() {
      unsubscribe();
      await session.close();
      // After a crash during the request, Firebase Auth signs the deleted user out at the next
      // launch, before the listener can deliver the marker.
      if (selectIsDeletionRequested(store.getState())) {
        await store.dispatch(eraseAccountFromPhone());
      }
    },
  };
}
