import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import {ContactEditScreen} from './ContactEditScreen';
import {PingScreen} from './PingScreen';

export type ContactsParamList = {
  ContactEdit: {contactId?: string} | undefined;
  Ping: {contactIds?: string[]} | undefined;
};

export const contactsScreens: ScreenDefinitions<ContactsParamList> = {
  ContactEdit: {component: ContactEditScreen, isModal: true},
  Ping: {component: PingScreen, isModal: true},
};
