/** The limits that `firestore.rules` enforces. */
export const CONTACT_LIMITS = {
  /** Of `name`, `company` and `title`. */
  textLength: 200,
  profileUrlLength: 2000,
  notesLength: 20_000,
  emailCount: 50,
  phoneCount: 50,
  tagCount: 100,
  tagLength: 60,
  cadenceDays: 3650,
  dateLabelLength: 100,
  pingNoteLength: 2000,
};
