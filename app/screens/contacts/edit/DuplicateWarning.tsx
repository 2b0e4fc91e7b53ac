import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useDeferredValue, useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {findSimilarContact} from '../../../../core/contacts/contactSearch';
import {normalizePhone} from '../../../../core/contacts/phones';
import {Notice} from '../../../components/Notice';
import {Touchable} from '../../../components/Touchable';
import {useUser} from '../../../hooks/useRecord';
import {useAppSelector} from '../../../redux/hooks';
import {selectContactEntries, selectContactMap} from '../../../redux/selectors/contactSelectors';
import type {ControlProps} from './PickerFields';

export function DuplicateWarning({
  control,
  contactId,
}: ControlProps & {contactId: string}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {phoneRegion} = useUser();
  const entries = useAppSelector(selectContactEntries);
  const contacts = useAppSelector(selectContactMap);
  const values = useDeferredValue(
    useWatch({control, name: ['name', 'company', 'profileUrl', 'emails', 'phones']}),
  );
  const duplicate = useMemo(() => {
    const [name, company, profileUrl, emails, phones] = values;
    return findSimilarContact(entries, contacts, {
      id: contactId,
      name,
      company,
      profileUrl,
      emails: emails.map(({value}) => value),
      phones: phones.flatMap(({value}) => normalizePhone(value, phoneRegion) ?? []),
    });
  }, [entries, contacts, contactId, values, phoneRegion]);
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
