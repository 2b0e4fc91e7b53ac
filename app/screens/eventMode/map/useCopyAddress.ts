import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/Toast';
import {useDevice} from '../../../context/RuntimeContext';

export function useCopyAddress(): (address: string) => void {
  const {t} = useTranslation();
  const device = useDevice();
  return address => {
    device.copyText(address);
    showToast({text: t('eventMode.map.addressCopied')});
  };
}
