import noop from 'lodash/noop';
import {MAX_LIST_BYTE_COUNT} from '../../../core/eventMode/limits';
import {
  type ListImportRequest,
  type ListPreview,
  ListRefusedError,
  type ListSource,
} from '../../../core/eventMode/listImport';
import {createListItem, getItemLabel} from '../../../core/eventMode/listItems';
import type {EventList, ListItem, ListItemFields, ListKey} from '../../../core/eventMode/types';
import {getChangedFields} from '../../../core/records/applyWrites';
import {generateId} from '../../../core/records/ids';
import {
  buildCreateWrite,
  buildDeleteWrite,
  buildUpdateWrite,
  type Write,
} from '../../../core/records/writes';
import type {ExternalFile, FilePath} from '../../device/fileServices';
import {ApiError} from '../../services/apiClient';
import {uploadFile} from '../../services/fileTransfer';
import {getCacheDirectory} from '../../session/accountDirectories';
import {selectIsOnline} from '../slices/environmentSlice';
import type {AppThunk} from '../store';
import {savePreference} from './preferenceThunks';
import {saveWrites} from './writeThunks';

/** A preference whose value changes with each edit that can change a score. */
export const LIST_REVISION_KEY = 'eventListRevision';

function getListPath({eventId, list}: ListKey): string {
  return `/events/${eventId}/lists/${list}`;
}

/** Calls a function once the server has the owner's queued changes, such as the event itself. */
function requestAfterSync<Result>(
  method: 'POST' | 'DELETE',
  path: string,
  body?: object,
): AppThunk<Promise<Result>> {
  return async (_dispatch, getState, {api, writeQueue}) => {
    if (!selectIsOnline(getState())) {
      throw new ApiError('network', `${method} ${path} needs a connection.`);
    }
    await writeQueue.waitUntilSent();
    return api.request<Result>(method, path, body);
  };
}

export function requestRanking(eventId: string): AppThunk<Promise<unknown>> {
  return requestAfterSync('POST', `/events/${eventId}/ranking`);
}

export function previewListImport(
  key: ListKey,
  request: ListImportRequest,
): AppThunk<Promise<ListPreview>> {
  return requestAfterSync('POST', `${getListPath(key)}/preview`, request);
}

export function importList(key: ListKey, request: ListImportRequest): AppThunk<Promise<unknown>> {
  return requestAfterSync('POST', getListPath(key), request);
}

export function clearList(key: ListKey): AppThunk<Promise<unknown>> {
  return requestAfterSync('DELETE', getListPath(key));
}

function assertListByteCount(byteCount: number | null): void {
  if (byteCount !== null && byteCount > MAX_LIST_BYTE_COUNT) {
    throw new ListRefusedError('list_too_large');
  }
}

/** Rejects with `ListRefusedError` or `ApiError`. */
export function uploadListFile(file: ExternalFile): AppThunk<Promise<ListSource>> {
  return async (_dispatch, _getState, {account, api, device: {files}}) => {
    assertListByteCount(file.byteCount);
    const fileId = generateId();
    const path: FilePath = `${getCacheDirectory(account.id)}/staged/${fileId}`;
    try {
      await file.copyTo(path);
      const byteCount = await files.getByteCount(path);
      assertListByteCount(byteCount);
      if (byteCount === 0) {
        throw new ListRefusedError('list_empty');
      }
      await uploadFile({api, files}, fileId, path);
      return {fileId};
    } finally {
      files.deletePath(path).catch(noop);
    }
  };
}

function saveListWrite(write: Write): AppThunk {
  return dispatch => {
    dispatch(saveWrites([write]));
    dispatch(savePreference(LIST_REVISION_KEY, generateId()));
  };
}

/** Changes `item` or, without it, creates an item. */
export function saveListItem(
  {eventId, list}: ListKey,
  fields: ListItemFields,
  item?: ListItem,
): AppThunk {
  return saveListWrite(
    item
      ? buildUpdateWrite(list, item.id, getChangedFields<ListItem>(item, fields))
      : buildCreateWrite(list, createListItem(list, {...fields, id: generateId(), eventId})),
  );
}

export function deleteListItem(list: EventList, item: ListItem): AppThunk {
  return (dispatch, _getState, {messages}) => {
    dispatch(saveListWrite(buildDeleteWrite(list, item.id)));
    messages.showToast({
      text: messages.t('eventMode.item.removed', {name: getItemLabel(item)}),
      action: {
        label: messages.t('common.undo'),
        onPress: () => dispatch(saveListWrite(buildCreateWrite(list, createListItem(list, item)))),
      },
    });
  };
}
