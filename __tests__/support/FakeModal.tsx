import {useEffect, useEffectEvent} from 'react';
import {type ModalProps, Platform, View} from 'react-native';

/** Unlike the Jest preset's mock, calls `onDismiss` on iOS once the modal is hidden. */
export default function FakeModal({visible, onDismiss, ...props}: ModalProps) {
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') {
      reportDismissal();
    }
  }, [visible]);
  return visible ? <View {...props} /> : null;
}
