import type {TFunction} from 'i18next';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CALENDAR_ERROR_CODES, type CalendarAccount} from '../../../../core/calendar/types';
import {showToast} from '../../../components/Toast';
import {useSession} from '../../../context/SessionContext';
import {ApiError} from '../../../services/apiClient';
import {getApiErrorText} from '../../../utils/apiErrorText';

const KNOWN_ERROR_CODES = [...CALENDAR_ERROR_CODES, 'calendar_account_limit'] as const;

interface CalendarRequest {
  isPending: boolean;
  /** `path` is relative to `/calendar/accounts`. Resolves to null after an error or a double tap. */
  sendRequest: (
    method: 'POST' | 'DELETE',
    path: string,
    body?: object,
  ) => Promise<CalendarAccount | null>;
}

function getErrorText(error: unknown, t: TFunction): string {
  const code = KNOWN_ERROR_CODES.find(
    knownCode => error instanceof ApiError && error.code === knownCode,
  );
  return code ? t(`calendar.errors.${code}`) : getApiErrorText(error, t);
}

export function useCalendarRequest(
  showError = (text: string): void => showToast({text, tone: 'error'}),
): CalendarRequest {
  const {t} = useTranslation();
  const {api} = useSession();
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);
  return {
    isPending,
    async sendRequest(method, path, body) {
      if (isPendingRef.current) {
        return null;
      }
      isPendingRef.current = true;
      setIsPending(true);
      try {
        return await api.request<CalendarAccount>(method, `/calendar/accounts${path}`, body);
      } catch (error) {
        showError(getErrorText(error, t));
        return null;
      } finally {
        isPendingRef.current = false;
        setIsPending(false);
      }
    },
  };
}
