import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';

export function ReasonLine({text, isWarning}: {text: string; isWarning?: boolean}): ReactElement {
  return (
    <Row gap={6} style={styles.line}>
      <View style={styles.icon}>
        <Icon
          name={isWarning ? 'warning' : 'sparkles'}
          size={14}
          color={isWarning ? 'warning' : 'accent'}
        />
      </View>
      <AppText variant="caption" color={isWarning ? 'warning' : 'secondary'} numberOfLines={5}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({line: {alignItems: 'flex-start'}, icon: {paddingTop: 1}});
