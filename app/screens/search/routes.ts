import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import {SearchScreen} from './SearchScreen';

export type SearchParamList = {
  Search: {query?: string} | undefined;
};

export const searchScreens: ScreenDefinitions<SearchParamList> = {
  Search: {component: SearchScreen, linkPath: 'search'},
};
