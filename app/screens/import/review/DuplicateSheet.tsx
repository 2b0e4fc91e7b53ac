import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {isImportable, type RowAction} from '../../../../core/import/planImport';
import {ActionSheet, type SheetAction} from '../../../components/ActionSheet';
import type {IconName} from '../../../components/Icon';
import {useSheet} from '../../../hooks/useSheet';
import {getRowTitle, type PreviewRowProps} from './rowPresentation';

/** Opens when it mounts. `onOpen` opens the row's corrections. */
export function DuplicateSheet({
  row,
  action,
  onActionChange,
  onOpen,
  onClose,
}: PreviewRowProps & {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const sheet = useSheet('open');
  useEffect(() => {
    if (sheet.state === 'closed') {
      onClose();
    }
  }, [sheet.state, onClose]);

  function buildOption(option: RowAction, icon: IconName): SheetAction {
    return {
      icon,
      title: t(`import.review.options.${option}.title`),
      subtitle: t(`import.review.options.${option}.hint`),
      isSelected: option === action,
      onPress: () => onActionChange([row], option),
    };
  }

  return (
    <ActionSheet
      sheet={sheet}
      title={getRowTitle(row.contact, t)}
      actions={[
        buildOption('merge', 'git-merge'),
        buildOption('skip', 'remove-circle'),
        isImportable(row.contact) && buildOption('create', 'person-add'),
        row.contact.validationErrors.length > 0 && {
          icon: 'alert-circle',
          tone: 'error',
          title: t('import.review.options.correct'),
          onPress: () => onOpen(row),
        },
      ]}
    />
  );
}
