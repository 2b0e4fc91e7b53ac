import type {PingChannel} from '../../../core/contacts/types';
import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import {ContactBriefingScreen} from './ContactBriefingScreen';
import {ContactMergeScreen} from './ContactMergeScreen';
import {ContactDetailScreen, type ContactTab} from './detail/ContactDetailScreen';
import {ContactEditScreen} from './edit/ContactEditScreen';
import {PingScreen} from './PingScreen';
import {RecentlyDeletedScreen} from './RecentlyDeletedScreen';
import {TagsScreen} from './TagsScreen';

export interface PingParams {
  /** Without it, the screen logs a new ping from the other parameters. */
  pingId?: string;
  contactIds?: string[];
  channel?: PingChannel;
  note?: string;
}

export type ContactsParamList = {
  ContactDetail: {contactId: string; tab?: ContactTab};
  ContactEdit: {contactId?: string} | undefined;
  ContactBriefing: {contactId: string};
  ContactMerge: {contactIds: string[]};
  Ping: PingParams | undefined;
  Tags: undefined;
  RecentlyDeleted: undefined;
};

export const contactsScreens: ScreenDefinitions<ContactsParamList> = {
  ContactDetail: {component: ContactDetailScreen, linkPath: 'contacts/:contactId'},
  ContactEdit: {component: ContactEditScreen, isModal: true},
  ContactBriefing: {component: ContactBriefingScreen, linkPath: 'contacts/:contactId/briefing'},
  ContactMerge: {component: ContactMergeScreen, isModal: true},
  Ping: {component: PingScreen, isModal: true},
  Tags: {component: TagsScreen},
  RecentlyDeleted: {component: RecentlyDeletedScreen},
};
