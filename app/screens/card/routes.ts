import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import {CardEditScreen} from './CardEditScreen';
import {CardPreviewScreen} from './CardPreviewScreen';
import {CardQrCodeScreen} from './CardQrCodeScreen';

export type CardParamList = {
  CardEdit: undefined;
  CardPreview: undefined;
  CardQrCode: undefined;
};

export const cardScreens: ScreenDefinitions<CardParamList> = {
  CardEdit: {component: CardEditScreen, isModal: true},
  CardPreview: {component: CardPreviewScreen},
  CardQrCode: {component: CardQrCodeScreen, isModal: true, linkPath: 'card/qr'},
};
