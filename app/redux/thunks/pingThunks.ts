import {buildPingDeletionWrites, buildPingWrites} from '../../../core/contacts/pingWrites';
import type {Contact, Ping, PingFields} from '../../../core/contacts/types';
import {generateId} from '../../../core/records/ids';
import type {AppThunk} from '../store';
import {getSubjectValues} from './contactThunks';
import {saveUndoableWrites} from './writeThunks';

export function logPings(contacts: Contact[], fields: PingFields): AppThunk {
  return (dispatch, _getState, {account, device, messages}) => {
    const pings = contacts.map(({id}): Ping => ({...fields, id: generateId(), contactId: id}));
    device.playHaptic('success');
    dispatch(
      saveUndoableWrites(
        pings.flatMap(ping => buildPingWrites(account.id, ping)),
        records => pings.flatMap(ping => buildPingDeletionWrites(records, ping)),
        messages.t('contacts.ping.logged', getSubjectValues(contacts)),
      ),
    );
  };
}

export function deletePing(ping: Ping): AppThunk {
  return (dispatch, _getState, {account, messages}) =>
    dispatch(
      saveUndoableWrites(
        records => buildPingDeletionWrites(records, ping),
        buildPingWrites(account.id, ping),
        messages.t('contacts.ping.deleted'),
      ),
    );
}
