/** The collection under `users/{uid}` that holds one document while the account is being deleted. */
export const DELETION_MARKERS = 'deletionMarkers';

/** The error code of every request for an account that has a deletion marker. */
export const ACCOUNT_DELETED_CODE = 'account_deleted';
