import type {TFunction} from 'i18next';
import {MAX_LIST_ITEM_COUNT, MAX_LIST_MEGABYTES} from '../../../../core/eventMode/limits';
import {
  LIST_REFUSAL_MESSAGES,
  type ListRefusalCode,
  ListRefusedError,
} from '../../../../core/eventMode/listImport';
import {ApiError} from '../../../services/apiClient';
import {getApiErrorText} from '../../../utils/apiErrorText';

export function getImportErrorText(error: unknown, t: TFunction): string {
  const code = error instanceof ListRefusedError || error instanceof ApiError ? error.code : null;
  if (code === null) {
    return t('eventMode.import.unreadableFile');
  }
  return code in LIST_REFUSAL_MESSAGES
    ? t(`eventMode.import.refusals.${code as ListRefusalCode}`, {
        megabytes: MAX_LIST_MEGABYTES,
        maxCount: MAX_LIST_ITEM_COUNT,
      })
    : getApiErrorText(error, t);
}
