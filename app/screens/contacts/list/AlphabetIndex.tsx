import clamp from 'lodash/clamp';
import {type ReactElement, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import type {ContactEntry} from '../../../../core/contacts/contactSearch';
import {SPACING} from '../../../../core/design/tokens';
import {AppText} from '../../../components/AppText';
import {useDevice} from '../../../context/RuntimeContext';

const MAX_LETTER_HEIGHT = 20;
const MIN_LETTER_HEIGHT = 12;

interface AlphabetIndexProps {
  /** Ordered by name. */
  entries: ContactEntry[];
  onSelect: (entryIndex: number) => void;
}

function listLetters(entries: ContactEntry[]): {letter: string; entryIndex: number}[] {
  const letters: {letter: string; entryIndex: number}[] = [];
  entries.forEach(({indexLetter}, entryIndex) => {
    if (indexLetter !== entries[entryIndex - 1]?.indexLetter) {
      letters.push({letter: indexLetter, entryIndex});
    }
  });
  return letters;
}

/** A strip of the list's initial letters, to tap or to slide along. */
export function AlphabetIndex({entries, onSelect}: AlphabetIndexProps): ReactElement {
  const {t} = useTranslation();
  const device = useDevice();
  const letters = useMemo(() => listLetters(entries), [entries]);
  const [height, setHeight] = useState(Infinity);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const topPageY = useRef(0);
  const labelInterval = Math.max(1, Math.ceil((letters.length * MIN_LETTER_HEIGHT) / height));

  function selectLetter(index: number): void {
    if (letters[index]) {
      device.playHaptic('selection');
      setSelectedIndex(index);
      onSelect(letters[index].entryIndex);
    }
  }

  function getTouchedIndex({nativeEvent}: GestureResponderEvent): number {
    const fraction = (nativeEvent.pageY - topPageY.current) / height;
    return clamp(Math.floor(fraction * letters.length), 0, letters.length - 1);
  }

  function handleGrant(event: GestureResponderEvent): void {
    topPageY.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    selectLetter(getTouchedIndex(event));
  }

  function handleMove(event: GestureResponderEvent): void {
    if (getTouchedIndex(event) !== selectedIndex) {
      selectLetter(getTouchedIndex(event));
    }
  }

  return (
    <View style={styles.container}>
      <View
        accessible
        role="slider"
        aria-label={t('contacts.list.alphabet')}
        aria-valuetext={letters[selectedIndex]?.letter}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          selectLetter(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        style={[styles.strip, {maxHeight: letters.length * MAX_LETTER_HEIGHT}]}>
        {letters
          .filter((_letter, index) => index % labelInterval === 0)
          .map(({letter}) => (
            <AppText
              key={letter}
              variant="badge"
              color="primary"
              allowFontScaling={false}
              selectable={false}
              style={styles.letter}>
              {letter}
            </AppText>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: SPACING.small,
    width: SPACING.screen,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  strip: {flex: 1, alignItems: 'center', justifyContent: 'space-around', pointerEvents: 'box-only'},
  letter: {fontSize: 11, lineHeight: MIN_LETTER_HEIGHT},
});
