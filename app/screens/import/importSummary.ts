import type {TFunction} from 'i18next';
import type {ContactImport} from '../../../core/import/types';

export interface ImportSummary {
  title: string;
  progressText: string;
  fraction: number;
}

export function summarizeImport(contactImport: ContactImport, t: TFunction): ImportSummary {
  const {status, totalCount, createdCount, mergedCount, removedCount} = contactImport;
  const [current, total] =
    status === 'undoing' ? [removedCount, createdCount] : [createdCount + mergedCount, totalCount];
  return {
    title: t(`import.status.${status}`, {count: current}),
    progressText: t('import.progress', {current, total}),
    fraction: current / Math.max(total, 1),
  };
}
