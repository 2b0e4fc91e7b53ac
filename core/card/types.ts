export interface CardFields {
  name: string;
  title: string;
  company: string;
  bio: string;
  emails: string[];
  phones: string[];
  links: string[];
}

export interface Card {
  id: string;
  ownerId: string;
  slug: string | null;
  fields: CardFields;
  public: boolean;
}
