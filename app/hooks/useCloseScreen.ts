import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../context/ConfirmContext';

/**
 * Asks before the owner leaves a form while `hasUnsavedChanges` is true. The returned function
 * runs `save` at most once, so that a double tap does one thing, and then goes back without
 * asking, unless `save` has navigated elsewhere.
 */
export function useCloseScreen(hasUnsavedChanges: boolean): (save?: () => void) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isClosing = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (
      isClosing.current ||
      (await requestConfirmation({
        ...t('common.discardChanges', {returnObjects: true}),
        isDestructive: true,
      }))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return save => {
    if (isClosing.current) {
      return;
    }
    isClosing.current = true;
    save?.();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
