import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../../core/design/tokens';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Layout';
import {SearchField} from '../../components/SearchField';
import {TextLink} from '../../components/TextLink';
import {useTheme} from '../../context/ThemeContext';
import {useEventLabels} from '../calendar/useEventLabels';
import type {EventProps} from './withEvent';

interface EventTopBarProps extends EventProps {
  isOverMap: boolean;
  isScrolled: boolean;
  isSearchable: boolean;
  /** Null while the search field is closed. */
  query: string | null;
  onQueryChange: (query: string | null) => void;
}

export function EventTopBar({
  event,
  isOverMap,
  isScrolled,
  isSearchable,
  query,
  onQueryChange,
}: EventTopBarProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + 6;
  const {title} = useEventLabels(event);
  const isTransparent = isOverMap && !isScrolled;
  const buttonStyle = isTransparent && [
    styles.mapButton,
    {backgroundColor: colors.card, borderColor: colors.divider},
  ];

  if (query !== null) {
    return (
      <Row style={[styles.bar, {paddingTop}]}>
        <Column isFlexible>
          <SearchField
            autoFocus
            placeholder={t('eventMode.search')}
            value={query}
            onChangeText={onQueryChange}
          />
        </Column>
        <TextLink label={t('common.cancel')} onPress={() => onQueryChange(null)} />
      </Row>
    );
  }
  return (
    <Row
      gap={SPACING.small}
      style={[
        styles.bar,
        {paddingTop},
        isOverMap && styles.overlay,
        !isTransparent && {backgroundColor: colors.background},
      ]}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        style={buttonStyle}
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
      <Column isFlexible>
        {isScrolled && (
          <AppText variant="button" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        )}
      </Column>
      {isSearchable && (
        <IconButton
          icon="search"
          label={t('eventMode.search')}
          style={buttonStyle}
          onPress={() => onQueryChange('')}
        />
      )}
      <IconButton
        icon="document-text-outline"
        label={t('eventMode.details')}
        style={buttonStyle}
        onPress={() => navigation.navigate('EventDetail', {eventId: event.id}, {pop: true})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap},
  overlay: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  mapButton: {borderWidth: 1},
});
