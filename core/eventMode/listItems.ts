import type {EventList, ListItem, ListItemFields} from './types';

/** The server's fields, as a client has to create them. */
const UNRANKED_FIELDS = {
  exhibitors: {score: null, reason: '', contactId: null, contactCount: 0},
  agendaItems: {score: null, reason: ''},
  participants: {},
};

const DEFAULT_FIELDS = {
  exhibitors: {starred: false},
  agendaItems: {selected: false},
  participants: {contactId: null},
};

/** Returns an unranked record. Given a deleted record, it keeps the owner's star or selection. */
export function createListItem(
  list: EventList,
  fields: ListItemFields & Pick<ListItem, 'id' | 'eventId'>,
): ListItem {
  return {...DEFAULT_FIELDS[list], ...fields, ...UNRANKED_FIELDS[list]} as ListItem;
}

export function getItemLabel(fields: ListItemFields): string {
  return 'title' in fields ? fields.title : fields.name;
}
