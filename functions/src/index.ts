import {initializeApp} from 'firebase-admin/app';
import {createFunctions} from './createFunctions';
import {createServices} from './createServices';
import {readSettings} from './platform/settings';

initializeApp();

export const afterword = createFunctions(createServices(readSettings(process.env)));
