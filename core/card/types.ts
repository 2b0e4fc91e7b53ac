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

export interface Card {
  id: string;
  ownerId: string;
  fields: CardFields;
  /** `photos/{id}`, as on a contact. */
  photoUrl: string | null;
  /** The server assigns `slug` and `url` together, once. */
  slug: string | null;
  /** The address of the public page. */
  url: string | null;
  public: boolean;
}
