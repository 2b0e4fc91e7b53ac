import {useNavigation} from '@react-navigation/native';
import difference from 'lodash/difference';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ContactEntry} from '../../../../core/contacts/contactSearch';
import {SPACING} from '../../../../core/design/tokens';
import {Button} from '../../../components/Button';
import {TabHeader} from '../../../components/Header';
import {Row} from '../../../components/Layout';
import {ScreenSection} from '../../../components/Screen';
import {TagPicker} from '../../../components/TagPicker';
import {useTheme} from '../../../context/ThemeContext';
import {useSheet} from '../../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectContactMap} from '../../../redux/selectors/contactSelectors';
import type {AppThunk} from '../../../redux/store';
import {
  changeTags,
  deleteContacts,
  setCadence,
  setCircle,
} from '../../../redux/thunks/contactThunks';
import {CadenceSheet} from '../CadenceSheet';
import {CaptionedButton} from '../CaptionedButton';
import {CircleSheet} from '../CircleSheet';

interface SelectionProps {
  selectedIds: Set<string>;
  /** Null ends selection mode. */
  onChange: (ids: Set<string> | null) => void;
}

/** As tall as the header that it replaces, so that no row moves under the finger. */
export function SelectionHeader({
  entries,
  selectedIds,
  onChange,
}: SelectionProps & {entries: ContactEntry[]}): ReactElement {
  const {t} = useTranslation();
  const isAllSelected = entries.every(({id}) => selectedIds.has(id));

  function toggleAll(): void {
    onChange(new Set(isAllSelected ? [] : [...selectedIds, ...entries.map(({id}) => id)]));
  }

  return (
    <>
      <TabHeader
        title={t('contacts.selection.count', {count: selectedIds.size})}
        caption={t('contacts.selection.start')}>
        <Button isSmall label={t('common.done')} onPress={() => onChange(null)} />
      </TabHeader>
      <ScreenSection>
        <Button
          isSmall
          variant="tinted"
          label={t(isAllSelected ? 'contacts.selection.none' : 'contacts.selection.all')}
          onPress={toggleAll}
          style={styles.selectAll}
        />
      </ScreenSection>
    </>
  );
}

export function SelectionToolbar({selectedIds, onChange}: SelectionProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const tagSheet = useSheet();
  const circleSheet = useSheet();
  const cadenceSheet = useSheet();
  const contactMap = useAppSelector(selectContactMap);
  const contacts = [...selectedIds].flatMap(id => contactMap[id] ?? []);
  const commonTags = (contacts[0]?.tags ?? []).filter(tag =>
    contacts.every(({tags}) => tags.includes(tag)),
  );

  function applyToSelection(thunk: AppThunk): void {
    onChange(null);
    dispatch(thunk);
  }

  function openMerge(): void {
    onChange(null);
    navigation.navigate('ContactMerge', {contactIds: [...selectedIds]});
  }

  const buttons = [
    {icon: 'pricetag', label: t('contacts.tags.title'), onPress: tagSheet.open},
    {icon: 'disc', label: t('contacts.list.circle'), onPress: circleSheet.open},
    {icon: 'repeat', label: t('contacts.selection.cadence'), onPress: cadenceSheet.open},
    {
      icon: 'git-merge',
      label: t('contacts.selection.merge'),
      disabled: contacts.length !== 2,
      onPress: openMerge,
    },
    {
      icon: 'trash',
      tone: 'error',
      label: t('common.delete'),
      onPress: () => applyToSelection(deleteContacts(contacts)),
    },
  ] as const;

  return (
    <Row
      gap={0}
      style={[styles.toolbar, {backgroundColor: colors.bar, borderColor: colors.divider}]}>
      {buttons.map(button => (
        <CaptionedButton key={button.icon} disabled={contacts.length === 0} {...button} />
      ))}
      <TagPicker
        sheet={tagSheet}
        tags={commonTags}
        onChange={tags =>
          applyToSelection(changeTags(contacts, tags, difference(commonTags, tags)))
        }
      />
      <CircleSheet
        sheet={circleSheet}
        onChange={circle => applyToSelection(setCircle(contacts, circle))}
      />
      <CadenceSheet
        sheet={cadenceSheet}
        onChange={cadenceDays => applyToSelection(setCadence(contacts, cadenceDays))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  selectAll: {minHeight: 44},
  toolbar: {paddingVertical: SPACING.small, borderTopWidth: 1},
});
