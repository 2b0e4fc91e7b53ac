import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Position} from '../../../../core/calendar/types';
import {MAP_COLORS, SPACING} from '../../../../core/design/tokens';
import type {MapState} from '../../../../core/eventMode/mapState';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {useDevice} from '../../../context/RuntimeContext';
import {useTheme} from '../../../context/ThemeContext';
import type {MapViewProps} from '../../../device/eventModeServices';

type EventMapProps = Pick<MapState, 'position' | 'mode'> & Pick<MapViewProps, 'onPinDrop'>;

export function EventMap({position, mode, onPinDrop}: EventMapProps): ReactElement {
  const {t} = useTranslation();
  const {scheme} = useTheme();
  const {MapView} = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  const {lat, lng} = position ?? {};
  const state = useMemo(
    (): MapState => ({
      scheme,
      mode,
      position: lat === undefined || lng === undefined ? null : {lat, lng},
      labels: {zoomIn: t('eventMode.map.zoomIn'), zoomOut: t('eventMode.map.zoomOut')},
    }),
    [lat, lng, mode, scheme, t],
  );

  return (
    <View style={[styles.map, {backgroundColor: MAP_COLORS[scheme].water}]}>
      {hasFailed ? (
        <AppText variant="caption" isCentered>
          {t('eventMode.map.failed')}
        </AppText>
      ) : (
        <MapView
          state={state}
          label={t('eventMode.map.title')}
          onPinDrop={onPinDrop}
          onError={() => setHasFailed(true)}
        />
      )}
    </View>
  );
}

interface MapPreviewProps {
  eventId: string;
  position: Position;
  height: number;
}

/** Takes no gestures, so that the list scrolls over it. A tap opens the full map. */
export function MapPreview({eventId, position, height}: MapPreviewProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('eventMode.map.open')}
      style={styles.preview}
      onPress={() => navigation.navigate('EventMap', {eventId})}>
      <View aria-hidden style={[styles.inert, {height}]}>
        <EventMap mode="preview" position={position} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, justifyContent: 'center', overflow: 'hidden'},
  preview: {marginBottom: SPACING.gap},
  inert: {pointerEvents: 'none'},
});
