import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import {applyOpacity} from '../../core/design/tokens';
import type {TextRange} from '../../core/text/findTextRanges';
import {useTheme} from '../context/ThemeContext';
import {AppText, type AppTextProps} from './AppText';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  /** In order and without overlaps. */
  ranges: TextRange[];
}

export function HighlightedText({text, ranges, ...props}: HighlightedTextProps): ReactElement {
  const {colors} = useTheme();
  const markColors = {color: colors.text, backgroundColor: applyOpacity(colors.warning, 0.26)};
  return (
    <AppText {...props}>
      {ranges.flatMap(([start, end], index) => [
        text.slice(ranges[index - 1]?.[1] ?? 0, start),
        <Text key={start} style={[styles.mark, markColors]}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(ranges.at(-1)?.[1] ?? 0)}
    </AppText>
  );
}

const styles = StyleSheet.create({mark: {fontWeight: '600', borderRadius: 4}});
