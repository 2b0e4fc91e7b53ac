import type {ReactElement} from 'react';
import {type Control, useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ContactFormValues} from '../../../../core/contacts/contactForm';
import type {Contact} from '../../../../core/contacts/types';
import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {PhotoField} from '../../../components/PhotoField';
import {TagField} from '../../../components/TagPicker';
import {useContactLabels} from '../../../hooks/useContactLabels';
import {usePhoto} from '../../../hooks/usePhoto';
import {useSheet} from '../../../hooks/useSheet';
import {CadenceSheet} from '../CadenceSheet';
import {CircleRow} from '../CircleSheet';

export interface ControlProps {
  control: Control<ContactFormValues>;
}

export function ContactPhotoField({
  control,
  contact,
}: ControlProps & {contact: Contact}): ReactElement {
  const name = useWatch({control, name: 'name'});
  const {field} = useController({control, name: 'photoChange'});
  const storedUri = usePhoto(contact.photoUrl);
  return (
    <PhotoField
      id={contact.id}
      name={name}
      imageUri={field.value ? field.value.dataUri : storedUri}
      onChange={dataUri => field.onChange({dataUri})}
    />
  );
}

export function RelationshipFields({control}: ControlProps): ReactElement {
  const {t} = useTranslation();
  const {formatCadence} = useContactLabels();
  const cadenceSheet = useSheet();
  const {field: circle} = useController({control, name: 'circle'});
  const {field: cadenceDays} = useController({control, name: 'cadenceDays'});
  const {field: tags} = useController({control, name: 'tags'});
  return (
    <>
      <RowGroup>
        <CircleRow value={circle.value} onChange={circle.onChange} />
        <ListRow
          icon="repeat"
          title={formatCadence(cadenceDays.value)}
          subtitle={t('contacts.cadence.title')}
          onPress={cadenceSheet.open}
        />
      </RowGroup>
      <CadenceSheet
        sheet={cadenceSheet}
        value={cadenceDays.value}
        onChange={cadenceDays.onChange}
      />
      <TagField tags={tags.value} onChange={tags.onChange} />
    </>
  );
}
