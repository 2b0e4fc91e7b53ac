import {joiResolver} from '@hookform/resolvers/joi';
import {type ReactElement, useMemo, useState} from 'react';
import {type Control, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildCardEditWrites} from '../../../core/card/cardWrites';
import {
  type CardFormValues,
  convertToCardFields,
  convertToFormValues,
  createCardSchema,
  MAX_ENTRY_COUNTS,
} from '../../../core/card/schemas';
import {FormListField} from '../../components/FormListField';
import {FormScreen} from '../../components/FormScreen';
import {FormTextField} from '../../components/FormTextField';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {usePhoto} from '../../hooks/usePhoto';
import {useUser} from '../../hooks/useRecord';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectCard} from '../../redux/selectors/cardSelectors';
import {saveWrites} from '../../redux/thunks/writeThunks';
import {CardFace, type CardFaceProps} from './CardFace';

const LIST_FIELDS = [
  {name: 'emails', icon: 'mail-outline', inputMode: 'email', autoComplete: 'email'},
  {name: 'phones', icon: 'call-outline', inputMode: 'tel', autoComplete: 'tel'},
  {name: 'links', icon: 'link-outline', inputMode: 'url', autoComplete: 'url'},
] as const;

/** Subscribes by itself, so that typing does not render the whole form again. */
function LivePreview({
  control,
  ...props
}: Omit<CardFaceProps, 'fields'> & {control: Control<CardFormValues>}): ReactElement {
  const [name, title, company] = useWatch({control, name: ['name', 'title', 'company']});
  return <CardFace fields={{name, title: title.trim(), company: company.trim()}} {...props} />;
}

export function CardEditScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {phoneRegion} = useUser();
  const card = useAppSelector(selectCard);
  const storedPhoto = usePhoto(card.photoUrl);
  const [changedPhoto, setChangedPhoto] = useState<string | null>();
  const {control, handleSubmit, formState} = useForm<CardFormValues>({
    resolver: useMemo(() => joiResolver(createCardSchema(phoneRegion)), [phoneRegion]),
    defaultValues: convertToFormValues(card.fields),
  });
  const closeScreen = useCloseScreen(formState.isDirty || changedPhoto !== undefined);
  const submitForm = handleSubmit(values =>
    closeScreen(() =>
      dispatch(saveWrites(buildCardEditWrites(card, convertToCardFields(values), changedPhoto))),
    ),
  );

  return (
    <FormScreen title={t('card.edit')} onSubmit={submitForm}>
      <LivePreview
        control={control}
        imageUri={changedPhoto === undefined ? storedPhoto : changedPhoto}
        onPhotoChange={setChangedPhoto}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="title"
        label={t('card.fields.title')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="company"
        label={t('card.fields.company')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('card.fields.bio')}
        placeholder={t('card.fields.bioHint')}
        multiline
      />
      {LIST_FIELDS.map(field => (
        <FormListField
          key={field.name}
          {...field}
          control={control}
          label={t(`card.fields.${field.name}`)}
          addLabel={t(`card.add.${field.name}`)}
          maxCount={MAX_ENTRY_COUNTS[field.name]}
        />
      ))}
    </FormScreen>
  );
}
