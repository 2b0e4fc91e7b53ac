import {useTranslation} from 'react-i18next';
import {buildCardWrites} from '../../../core/card/cardWrites';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {type CardStatus, selectCard, selectCardStatus} from '../../redux/selectors/cardSelectors';
import {selectIsOnline} from '../../redux/slices/environmentSlice';
import {saveWrites} from '../../redux/thunks/writeThunks';

interface CardVisibility {
  status: CardStatus;
  statusText: string;
  /** Null unless the server has confirmed that the card is public. */
  publicUrl: string | null;
  setPublic: (isPublic: boolean) => void;
}

export function useCardVisibility(): CardVisibility {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const card = useAppSelector(selectCard);
  const status = useAppSelector(selectCardStatus);
  const isOnline = useAppSelector(selectIsOnline);
  const isWaitingForNetwork = !isOnline && (status === 'publishing' || status === 'unpublishing');
  return {
    status,
    statusText: isWaitingForNetwork
      ? t(`card.offlineStatuses.${status}`)
      : t(`card.statuses.${status}`),
    publicUrl: status === 'public' ? card.url : null,
    setPublic: isPublic => dispatch(saveWrites(buildCardWrites(card, {public: isPublic}))),
  };
}
