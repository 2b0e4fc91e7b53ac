import {lightFormat} from 'date-fns/lightFormat';
import type {ExportFormat, ExportPage} from '../../../core/account/exports';
import {VCARD_MIME_TYPE} from '../../../core/contacts/formatVCard';
import {ApiError} from '../../services/apiClient';
import {downloadExportPages} from '../../services/exportPages';
import {getApiErrorText} from '../../utils/apiErrorText';
import type {AppThunk} from '../store';
import {getSharePath} from './shareThunks';

const MIME_TYPES: Record<ExportFormat, string> = {
  json: 'application/json',
  vcf: VCARD_MIME_TYPE,
  csv: 'text/csv',
};

interface ExportOptions {
  signal: AbortSignal;
  onProgress: (recordCount: number) => void;
}

/** Downloads the export, holding one page in memory at a time, and opens the share sheet. */
export function shareExport(
  format: ExportFormat,
  {signal, onProgress}: ExportOptions,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {account, api, device, writeQueue, messages}) => {
    const {t, showToast} = messages;
    const path = getSharePath(
      account.id,
      `Afterword ${lightFormat(Date.now(), 'yyyy-MM-dd')}`,
      format,
    );
    let recordCount = 0;

    async function appendPage(page: ExportPage): Promise<void> {
      await device.files.appendBase64(path, page.base64);
      recordCount += page.recordCount;
      onProgress(recordCount);
    }

    try {
      await writeQueue.waitUntilSent();
      await device.files.deletePath(path);
      await downloadExportPages(api, format, appendPage, signal);
      if (signal.aborted) {
        return;
      }
      if (recordCount === 0) {
        showToast({text: t('settings.export.noContacts')});
      } else {
        await device.shareFile(path, MIME_TYPES[format]);
      }
    } catch (error) {
      if (!signal.aborted) {
        const text =
          error instanceof ApiError
            ? getApiErrorText(error, t)
            : t('settings.export.storageFailed');
        showToast({text, tone: 'error'});
      }
    }
  };
}
