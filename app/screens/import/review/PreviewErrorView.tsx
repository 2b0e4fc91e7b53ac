import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ImportRefusedError,
  MAX_IMPORT_CONTACT_COUNT,
  MAX_IMPORT_MEGABYTES,
} from '../../../../core/import/limits';
import {Button} from '../../../components/Button';
import {EmptyState, ErrorState} from '../../../components/EmptyState';
import {ApiError} from '../../../services/apiClient';
import {getApiErrorText} from '../../../utils/apiErrorText';

interface PreviewErrorViewProps {
  error: Error;
  isFile: boolean;
  onRetry: () => void;
}

export function PreviewErrorView({error, isFile, onRetry}: PreviewErrorViewProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const apiErrorCode = error instanceof ApiError ? error.code : null;
  const refusal = error instanceof ImportRefusedError ? error : null;

  if (!refusal && apiErrorCode !== 'invalid_grant') {
    return (
      <ErrorState
        title={t('import.review.failed')}
        message={
          apiErrorCode === 'provider_unavailable'
            ? t('import.review.providerUnavailable')
            : getApiErrorText(error, t)
        }
        onRetry={onRetry}
      />
    );
  }
  const cause =
    refusal?.code === 'no_contacts' && !isFile
      ? 'empty_source'
      : (refusal?.code ?? 'invalid_grant');
  return (
    <EmptyState
      icon={isFile ? 'document-text' : 'people'}
      title={t(`import.refusals.${cause}.title`)}
      message={t(`import.refusals.${cause}.message`, {
        megabytes: MAX_IMPORT_MEGABYTES,
        maxCount: MAX_IMPORT_CONTACT_COUNT,
        rowNumber: refusal?.rowNumber,
      })}>
      <Button
        label={t('import.review.chooseAgain')}
        onPress={() => navigation.navigate('Import', {}, {pop: true})}
      />
    </EmptyState>
  );
}
