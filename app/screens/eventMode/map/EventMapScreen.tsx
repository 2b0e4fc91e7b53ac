import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getEventPosition} from '../../../../core/calendar/events';
import {formatCoordinates, parseCoordinates} from '../../../../core/eventMode/coordinates';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {StackHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {BottomBar, Screen} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useAppDispatch} from '../../../redux/hooks';
import {updateEvent} from '../../../redux/thunks/calendarThunks';
import type {EventProps} from '../withEvent';
import {EventMap} from './EventMap';
import {useCopyAddress} from './useCopyAddress';

export function EventMapScreen({event}: EventProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const copyAddress = useCopyAddress();
  const isKeyboardVisible = useIsKeyboardVisible();
  const savedPosition = getEventPosition(event);
  const savedText = savedPosition ? formatCoordinates(savedPosition) : '';
  /** Null while the owner only looks at the map. */
  const [text, setText] = useState(savedPosition ? null : '');
  const [hasError, setHasError] = useState(false);
  const isChanged = text !== null && text !== savedText;
  const closeScreen = useCloseScreen(isChanged);
  const calendarPosition = getEventPosition({...event, customPosition: null});
  const {location} = event;

  function changeText(nextText: string): void {
    setText(nextText);
    setHasError(false);
  }

  /** An empty field removes the owner's position, so that the calendar's applies again. */
  function savePosition(): void {
    const customPosition = parseCoordinates(text ?? '');
    if (!customPosition && text?.trim()) {
      setHasError(true);
    } else {
      closeScreen(() => dispatch(updateEvent(event, isChanged ? {customPosition} : {})));
    }
  }

  return (
    <Screen>
      <StackHeader title={t('eventMode.map.title')} />
      <EventMap
        mode={text === null ? 'browse' : 'edit'}
        position={text === '' ? calendarPosition : parseCoordinates(text ?? savedText)}
        onPinDrop={position => changeText(formatCoordinates(position))}
      />
      <BottomBar>
        {location && !isKeyboardVisible ? (
          <Row>
            <Column isFlexible>
              <AppText variant="strong" numberOfLines={3}>
                {location}
              </AppText>
            </Column>
            <IconButton
              icon="copy-outline"
              label={t('eventMode.map.copyAddress')}
              onPress={() => copyAddress(location)}
            />
          </Row>
        ) : null}
        {text === null ? (
          <Button
            variant="tinted"
            icon="pin"
            label={t('eventMode.map.movePin')}
            onPress={() => setText(savedText)}
          />
        ) : (
          <>
            <SearchField
              icon="pin-outline"
              enterKeyHint="done"
              keyboardType="numbers-and-punctuation"
              label={t('eventMode.map.coordinatesLabel')}
              placeholder={t('eventMode.map.coordinatesPlaceholder')}
              error={hasError ? t('eventMode.map.invalidCoordinates') : undefined}
              value={text}
              onChangeText={changeText}
              onSubmitEditing={savePosition}
            />
            <Button label={t('common.save')} onPress={savePosition} />
          </>
        )}
      </BottomBar>
    </Screen>
  );
}
