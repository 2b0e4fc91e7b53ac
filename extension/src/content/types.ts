import type {ProfileDimensions} from '../../../core/contacts/types';
import type {ProfileCapture} from '../../../core/integrations/types';

export interface PageProfile {
  name: string;
  photoUrl?: string;
  dimensions: Partial<ProfileDimensions>;
}

export type SectionName =
  | 'about'
  | 'experience'
  | 'education'
  | 'skills'
  | 'languages'
  | 'certifications'
  | 'volunteering'
  | 'publications'
  | 'honors'
  | 'interests';

/** The lines of one item of a section. */
export interface SectionItem {
  lines: string[];
  /** Whether it belongs to the previous top-level item, as a role belongs to its company. */
  isNested: boolean;
}

export type PageCapture = Omit<ProfileCapture, 'profileUrl'>;

declare global {
  /** Defined by the content script, in its isolated world, for the background script to call. */
  // eslint-disable-next-line no-var
  var captureAfterwordProfile: () => Promise<PageCapture | null>;
}
