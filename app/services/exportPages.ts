import type {ExportCursor, ExportFormat, ExportPage} from '../../core/account/exports';
import type {ApiClient} from './apiClient';

/** Passes each page of the export to `handlePage`, in order, until `signal` aborts. */
export async function downloadExportPages(
  api: ApiClient,
  format: ExportFormat,
  handlePage: (page: ExportPage) => unknown,
  signal?: AbortSignal,
): Promise<void> {
  let cursor: ExportCursor | undefined;
  do {
    const page = await api.request<ExportPage>('POST', '/account/export', {format, cursor});
    if (signal?.aborted) {
      return;
    }
    await handlePage(page);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
