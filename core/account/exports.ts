export const EXPORT_FORMATS = ['json', 'vcf', 'csv'] as const;

/** Also the file's extension. */
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** Where the next page starts: after the record `afterId`, or at the section's header. */
export interface ExportCursor {
  sectionIndex: number;
  afterId: string | null;
}

/** The decoded pages, concatenated, are the file. */
export interface ExportPage {
  base64: string;
  recordCount: number;
  nextCursor: ExportCursor | null;
}
