import {useEffect, useEffectEvent, useState} from 'react';
import {MAX_INTERACTION_TITLE_LENGTH} from '../../../../core/interactions/interactionWrites';
import {getDefaultLanguage} from '../../../../core/interactions/languages';
import {generateId} from '../../../../core/records/ids';
import {useSession} from '../../../context/SessionContext';
import {usePreference} from '../../../hooks/usePreference';
import {useUser} from '../../../hooks/useRecord';
import {StorageFullError} from '../../../recording/recorder';
import type {RecordParams} from '../routes';

export type StartBlocker = 'permission' | 'consent' | 'storage' | 'microphone';

/** Starts recording when the screen opens, unless something has to be resolved first. */
export function useRecordingStart({
  contactIds = [],
  eventId,
  title,
  kind = 'recording',
}: RecordParams = {}): {blocker: StartBlocker | null; startRecording: () => void} {
  const {device, recorder} = useSession();
  const user = useUser();
  const [hasSeenConsentNote, setHasSeenConsentNote] = usePreference('hasSeenConsentNote', false);
  const [blocker, setBlocker] = useState<StartBlocker | null>(null);

  async function startRecording(): Promise<void> {
    if (!(await device.permissions.request('microphone'))) {
      setBlocker('permission');
      return;
    }
    if (!hasSeenConsentNote && blocker !== 'consent') {
      setBlocker('consent');
      return;
    }
    setHasSeenConsentNote(true);
    setBlocker(null);
    try {
      await recorder.start({
        id: generateId(),
        ownerId: user.id,
        kind,
        contactIds,
        eventId: eventId ?? null,
        title: title?.slice(0, MAX_INTERACTION_TITLE_LENGTH) ?? null,
        language: getDefaultLanguage(user.locales),
        occurredAt: Date.now(),
        durationSec: 0,
      });
    } catch (error) {
      setBlocker(error instanceof StorageFullError ? 'storage' : 'microphone');
    }
  }

  const startAtMount = useEffectEvent(startRecording);
  useEffect(() => {
    startAtMount();
  }, []);

  return {blocker, startRecording};
}
