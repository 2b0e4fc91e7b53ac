import type {EventList, ListKey} from '../../../core/eventMode/types';
import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import {EncounterScreen} from './encounter/EncounterScreen';
import {EventModeScreen} from './EventModeScreen';
import {PeopleMetScreen} from './followUp/PeopleMetScreen';
import {GoalsScreen} from './GoalsScreen';
import {ListImportScreen} from './import/ListImportScreen';
import {ItemEditScreen} from './lists/ItemEditScreen';
import {EventMapScreen} from './map/EventMapScreen';
import {withEvent} from './withEvent';

export type EventModeParamList = {
  EventMode: {eventId: string; list?: EventList};
  EventGoals: {eventId: string};
  EventMap: {eventId: string};
  /** Without `itemId`, it creates an item. */
  EventItemEdit: ListKey & {itemId?: string};
  EventListImport: ListKey;
  Encounter: {eventId: string};
  /** The people met and, after the event, the follow-up with each of them. */
  PeopleMet: {eventId: string};
};

export const eventModeScreens: ScreenDefinitions<EventModeParamList> = {
  EventMode: {component: withEvent(EventModeScreen), linkPath: 'events/:eventId/mode'},
  EventGoals: {component: withEvent(GoalsScreen), isModal: true},
  EventMap: {component: withEvent(EventMapScreen)},
  EventItemEdit: {component: withEvent(ItemEditScreen), isModal: true},
  EventListImport: {component: withEvent(ListImportScreen), isModal: true},
  Encounter: {component: withEvent(EncounterScreen), isModal: true},
  PeopleMet: {component: withEvent(PeopleMetScreen), linkPath: 'events/:eventId/people-met'},
};
