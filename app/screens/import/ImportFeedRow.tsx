import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {isImportActive} from '../../redux/thunks/importThunks';
import {joinLabels} from '../../utils/joinLabels';
import type {FeedRowProps} from '../feed/feedRows';
import {summarizeImport} from './importSummary';

export const ImportFeedRow = memo(({refId}: FeedRowProps): ReactElement | null => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime} = useFormatters();
  const contactImport = useRecord('imports', refId);
  if (!contactImport) {
    return null;
  }
  const {source, mergedCount, createdAt} = contactImport;
  const {title, progressText, fraction} = summarizeImport(contactImport, t);
  const isActive = isImportActive(contactImport);
  return (
    <ListRow
      icon="people"
      tone="accent"
      title={title}
      subtitle={joinLabels(
        t(`import.sources.${source}.title`),
        isActive ? progressText : mergedCount > 0 && t('import.mergedCount', {count: mergedCount}),
      )}
      trailing={formatTime(createdAt)}
      onPress={() => navigation.navigate('ImportDetail', {importId: refId})}>
      {isActive && <ProgressBar label={title} fraction={fraction} />}
    </ListRow>
  );
});
