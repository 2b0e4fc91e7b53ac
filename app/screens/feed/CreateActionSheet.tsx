import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components/ActionSheet';
import type {SheetHandle} from '../../hooks/useSheet';

const ACTIONS = [
  {screen: 'Record', icon: 'mic', tone: 'error'},
  {screen: 'Upload', icon: 'cloud-upload', tone: 'primary'},
  {screen: 'AddNotes', icon: 'document-text', tone: 'primary'},
  {screen: 'ContactEdit', icon: 'person-add', tone: 'accent'},
  {screen: 'Ping', icon: 'hand-left', tone: 'success'},
  {screen: 'TaskEdit', icon: 'checkbox', tone: 'warning'},
] as const;

export function CreateActionSheet({sheet}: {sheet: SheetHandle}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionSheet
      sheet={sheet}
      actions={ACTIONS.map(({screen, ...tile}) => ({
        ...tile,
        ...t(`feed.actions.${screen}`, {returnObjects: true}),
        onPress: () => navigation.navigate(screen),
      }))}
    />
  );
}
