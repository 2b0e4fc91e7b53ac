import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {buildPingWrites} from '../../../core/contacts/pingWrites';
import {generateId} from '../../../core/records/ids';
import {RowGroup} from '../../components/Card';
import {ContactPickerRow} from '../../components/ContactPicker';
import {FormScreen} from '../../components/FormScreen';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useUser} from '../../hooks/useRecord';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../redux/hooks';
import {saveWrites} from '../../redux/thunks/writeThunks';

export function PingScreen({route}: ScreenProps<'Ping'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const [contactIds, setContactIds] = useState(route.params?.contactIds ?? []);
  const closeScreen = useCloseScreen(false);

  function savePings(): void {
    dispatch(
      saveWrites(
        contactIds.flatMap(contactId =>
          buildPingWrites(user.id, {
            id: generateId(),
            contactId,
            channel: 'other',
            note: null,
            at: Date.now(),
          }),
        ),
      ),
    );
  }

  return (
    <FormScreen title={t('contacts.ping')} onSubmit={() => closeScreen(savePings)}>
      <RowGroup>
        <ContactPickerRow
          label={t('contacts.ping')}
          placeholder={t('contacts.picker.choose')}
          selectedIds={contactIds}
          onChange={setContactIds}
        />
      </RowGroup>
    </FormScreen>
  );
}
