/** The limits that `firestore.rules` enforces. */
export const MAX_LABEL_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_BACKGROUND_LENGTH = 1000;

/** For each list of one event. */
export const MAX_LIST_ITEM_COUNT = 5000;
export const MAX_LIST_MEGABYTES = 5;
export const MAX_LIST_BYTE_COUNT = MAX_LIST_MEGABYTES * 1024 * 1024;
export const MAX_PASTED_LENGTH = 200_000;
