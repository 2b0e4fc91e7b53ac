import type {TFunction} from 'i18next';
import {ApiError} from '../services/apiClient';

export function getApiErrorText(error: unknown, t: TFunction): string {
  return error instanceof ApiError && error.code === 'network'
    ? t('common.networkError')
    : t('common.serverError');
}
