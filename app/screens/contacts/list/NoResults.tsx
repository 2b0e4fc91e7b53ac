import isEqual from 'lodash/isEqual';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EMPTY_CONTACT_FILTER} from '../../../../core/contacts/contactFilters';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import type {FilterProps} from './FilterBar';

export function NoResults({filter, onChange}: FilterProps): ReactElement {
  const {t} = useTranslation();
  const isOnlyOverdue = isEqual(filter, {...EMPTY_CONTACT_FILTER, isOverdue: true});
  const key = isOnlyOverdue ? 'noOverdue' : 'noResults';
  return (
    <EmptyState
      icon={isOnlyOverdue ? 'checkmark' : 'search'}
      illustrationSize={120}
      title={t(`contacts.list.${key}Title`)}
      message={t(`contacts.list.${key}Message`)}>
      <Button
        variant="tinted"
        label={t('contacts.list.clearFilters')}
        onPress={() => onChange(EMPTY_CONTACT_FILTER)}
      />
    </EmptyState>
  );
}
