export interface ContactImport {
  id: string;
  createdCount: number;
  mergedCount: number;
  createdAt: number;
}
