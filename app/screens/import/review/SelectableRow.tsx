import truncate from 'lodash/truncate';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPhone} from '../../../../core/contacts/phones';
import {isImportable} from '../../../../core/import/planImport';
import {Checkbox} from '../../../components/Checkbox';
import {ListRow} from '../../../components/ListRow';
import {joinLabels} from '../../../utils/joinLabels';
import {getRowTitle, type PreviewRowProps, RowAvatar} from './rowPresentation';

/** A new row, or a row that needs a fix. */
export const SelectableRow = memo(
  ({row, action, onActionChange, onOpen}: PreviewRowProps): ReactElement => {
    const {t} = useTranslation();
    const {contact} = row;
    const title = getRowTitle(contact, t);
    const isSelected = action !== 'skip';
    const toggleRow = (): void => onActionChange([row], isSelected ? 'skip' : 'create');
    const checkbox = isImportable(contact) && (
      <Checkbox
        label={t('import.review.selectRow', {name: title})}
        isChecked={isSelected}
        onToggle={toggleRow}
      />
    );

    const validationError = contact.validationErrors.at(-1);
    if (validationError) {
      const {field, value} = validationError;
      const isAccepted = isSelected && field !== 'name';
      return (
        <ListRow
          icon={isAccepted ? 'document-text' : 'alert-circle'}
          tone={isAccepted ? 'warning' : 'error'}
          title={title}
          subtitle={t(
            isAccepted ? `import.review.accepted.${field}` : `import.review.errors.${field}`,
            {value: truncate(value, {omission: '…'})},
          )}
          control={checkbox}
          onPress={() => onOpen(row)}
        />
      );
    }
    const subtitle =
      joinLabels(contact.title, contact.company) ||
      contact.emails[0] ||
      (contact.phones[0] && formatPhone(contact.phones[0]));
    return (
      <ListRow
        leading={<RowAvatar contact={contact} />}
        title={title}
        subtitle={subtitle === title ? null : subtitle}
        control={checkbox}
        onPress={toggleRow}
      />
    );
  },
);
