import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {findSimilarContact} from '../../../../core/contacts/contactSearch';
import type {IdentityFields} from '../../../../core/contacts/duplicates';
import {normalizePhone} from '../../../../core/contacts/phones';
import {Notice} from '../../../components/Notice';
import {Touchable} from '../../../components/Touchable';
import {useUser} from '../../../hooks/useRecord';
import {useAppSelector} from '../../../redux/hooks';
import {selectContactEntries, selectContactMap} from '../../../redux/selectors/contactSelectors';
import type {ControlProps} from './PickerFields';

interface WarningProps extends ControlProps {
  contactId: string;
}

function DuplicateWarning(fields: IdentityFields & {id: string}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entries = useAppSelector(selectContactEntries);
  const duplicate = findSimilarContact(entries, useAppSelector(selectContactMap), fields);
  return (
    duplicate && (
      <Touchable
        role="link"
        onPress={() => navigation.navigate('ContactDetail', {contactId: duplicate.item.id})}>
        <Notice
          tone="warning"
          icon="people"
          text={t(`contacts.duplicates.${duplicate.reason}`, {name: duplicate.item.name})}
        />
      </Touchable>
    )
  );
}

export function DuplicateNameWarning({control, contactId}: WarningProps): ReactElement {
  const [name, company] = useWatch({control, name: ['name', 'company']});
  return <DuplicateWarning id={contactId} name={name} company={company} />;
}

export function DuplicateAddressWarning({control, contactId}: WarningProps): ReactElement {
  const {phoneRegion} = useUser();
  const [emails, phones, profileUrl] = useWatch({
    control,
    name: ['emails', 'phones', 'profileUrl'],
  });
  return (
    <DuplicateWarning
      id={contactId}
      emails={emails.map(({value}) => value)}
      phones={phones.flatMap(({value}) => normalizePhone(value, phoneRegion) ?? [])}
      profileUrl={profileUrl}
    />
  );
}
