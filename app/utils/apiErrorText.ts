import type {TFunction} from 'i18next';
import {ApiError} from '../services/apiClient';

export function getApiErrorText(error: unknown, t: TFunction): string {
  switch (error instanceof ApiError && error.code) {
    case 'network':
      return t('common.networkError');
    case 'rate_limited':
      return t('common.rateLimited');
    case 'too_large':
      return t('common.tooLarge');
    default:
      return t('common.serverError');
  }
}
