/** The uid of the Auth user that all of an owner's paired browsers sign in as. */
export function getExtensionUid(ownerId: string): string {
  return `extension-${ownerId}`;
}
