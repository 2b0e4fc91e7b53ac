/** An account has one card. */
export const CARD_ID = 'card';

export interface CardFields {
  name: string;
  title: string;
  company: string;
  bio: string;
  emails: string[];
  /** E.164 numbers. */
  phones: string[];
  links: string[];
}

/** What the owner edits and what a viewer sees. */
export interface CardContent {
  fields: CardFields;
  /** `photos/{id}`, as on a contact. */
  photoUrl: string | null;
}

export interface Card extends CardContent {
  id: string;
  ownerId: string;
  /** The server assigns `slug` and `url` together, once. */
  slug: string | null;
  /** The address of the public page. */
  url: string | null;
  public: boolean;
}
