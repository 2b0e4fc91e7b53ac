import {NOW, OWNER_ID} from './factories';

export function buildTerm(term: string, createdAt = NOW) {
  return {id: term, ownerId: OWNER_ID, term, createdAt};
}
