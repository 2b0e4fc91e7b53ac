import {type ReactElement, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import PagerView from 'react-native-pager-view';
import type {PagerProps} from '../systemServices';

export function Pager({pageIndex, onPageChange, children}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  useEffect(() => pagerRef.current?.setPage(pageIndex), [pageIndex]);
  return (
    <PagerView
      ref={pagerRef}
      keyboardDismissMode="on-drag"
      onPageSelected={event => onPageChange(event.nativeEvent.position)}
      style={styles.pager}>
      {children.map(page => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({pager: {flex: 1}});
