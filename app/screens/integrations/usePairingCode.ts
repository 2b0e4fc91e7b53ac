import {useCallback, useEffect, useState} from 'react';
import {PAIRING_CODE_LIFETIME_MS} from '../../../core/integrations/pairingCodes';
import type {Channel, PairingCode} from '../../../core/integrations/types';
import {SECOND_MS} from '../../../core/time/durations';
import {useSession} from '../../context/SessionContext';
import {type AsyncValue, useAsyncValue} from '../../hooks/useAsyncValue';

export interface PairingCodeState extends AsyncValue<PairingCode> {
  /** 0 without a code, and once it has expired. */
  remainingMs: number;
}

export function usePairingCode(channel: Channel): PairingCodeState {
  const {api} = useSession();
  const [now, setNow] = useState(Date.now);
  const request = useAsyncValue(
    useCallback(async () => {
      // Counting from the request keeps the countdown right on a phone whose clock is wrong.
      const requestedAt = Date.now();
      return {
        ...(await api.request<PairingCode>('POST', '/pairing-codes', {channel})),
        requestedAt,
      };
    }, [api, channel]),
  );

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const ageMs = request.value ? Math.max(0, now - request.value.requestedAt) : Infinity;
  return {...request, remainingMs: Math.max(0, PAIRING_CODE_LIFETIME_MS - ageMs)};
}
