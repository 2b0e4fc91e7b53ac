import type {TFunction} from 'i18next';

const GENERATED_LABEL = /^[A-Z]\d*$/;

/** A recognizer's label becomes `Speaker A`. A name from an imported transcript stays as it is. */
export function formatSpeakerLabel(label: string, t: TFunction): string {
  return GENERATED_LABEL.test(label) ? t('transcript.speaker', {label}) : label;
}
