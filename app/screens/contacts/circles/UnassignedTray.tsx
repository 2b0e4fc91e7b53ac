import times from 'lodash/times';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SIZES, SPACING} from '../../../../core/design/tokens';
import {getFirstName} from '../../../../core/contacts/names';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {SearchField} from '../../../components/SearchField';
import {useContactSearch} from '../../../hooks/useContactSearch';
import {useAppSelector} from '../../../redux/hooks';
import {selectContactMap} from '../../../redux/selectors/contactSelectors';
import {type AvatarGroup, AvatarSlots, listVisibleContacts} from './AvatarSlots';
import type {DropProps} from './DraggableAvatar';

const AVATAR_SIZE = SIZES.tile;
const MIN_SLOT_WIDTH = 52;

interface UnassignedTrayProps extends DropProps {
  onOpenList: (query: string) => void;
}

/** One row that does not scroll, because a scroll view would clip the dragged avatar. */
export function UnassignedTray({onOpenList, ...dropProps}: UnassignedTrayProps): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState<string | null>(null);
  const contactMap = useAppSelector(selectContactMap);
  const contacts = useContactSearch(query ?? '')
    .map(id => contactMap[id])
    .filter(({circle}) => circle === null);
  const rowWidth = useWindowDimensions().width - 2 * (SPACING.screen + SPACING.small);
  const slotCount = Math.floor(rowWidth / MIN_SLOT_WIDTH);
  const slotWidth = rowWidth / slotCount;
  const group: AvatarGroup = {
    name: t('contacts.circles.none'),
    contacts,
    positions: times(slotCount, index => ({x: (index + 0.5) * slotWidth, y: AVATAR_SIZE / 2})),
    onOpenList: () => onOpenList(query ?? ''),
  };

  if (contacts.length === 0 && !query) {
    return (
      <AppText color="secondary" isCentered>
        {t('contacts.circles.allPlaced')}
      </AppText>
    );
  }
  return (
    <Card style={styles.card}>
      <Row gap={SPACING.small}>
        {query === null ? (
          <>
            <Column isFlexible>
              <AppText variant="strong">{group.name}</AppText>
            </Column>
            <AppText variant="caption" color="secondary">
              {t('contacts.circles.dragHint')}
            </AppText>
          </>
        ) : (
          <Column isFlexible>
            <SearchField
              autoFocus
              placeholder={t('contacts.circles.search')}
              value={query}
              onChangeText={setQuery}
            />
          </Column>
        )}
        <IconButton
          icon={query === null ? 'search' : 'close'}
          size={30}
          label={t(query === null ? 'contacts.circles.search' : 'common.close')}
          onPress={() => setQuery(query === null ? '' : null)}
        />
      </Row>
      {contacts.length > 0 ? (
        <View testID="unassigned-contacts" style={styles.slots}>
          {listVisibleContacts(group).map(contact => (
            <AppText
              key={contact.id}
              aria-hidden
              variant="caption"
              color="secondary"
              isCentered
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.name, {width: slotWidth}]}>
              {getFirstName(contact)}
            </AppText>
          ))}
          <AvatarSlots groups={[group]} size={AVATAR_SIZE} {...dropProps} />
        </View>
      ) : (
        <AppText color="secondary" isCentered>
          {t('contacts.list.noResultsTitle')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 10, gap: 6},
  slots: {flexDirection: 'row', marginHorizontal: -SPACING.small},
  name: {marginTop: AVATAR_SIZE + 2, fontSize: 11, lineHeight: 14},
});
