import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import type {NoteFileHandle} from './useNoteFile';

export function NoteFileRow({file, error, chooseFile, removeFile}: NoteFileHandle): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <RowGroup>
        {file ? (
          <ListRow
            icon="document-text"
            tone="accent"
            title={file.name}
            subtitle={t('addNotes.chosenFile')}
            control={
              <IconButton
                icon="close"
                size={32}
                label={t('addNotes.removeFile')}
                onPress={removeFile}
              />
            }
          />
        ) : (
          <ListRow
            icon="document-attach"
            tone="accent"
            title={t('addNotes.chooseFile')}
            subtitle={t('addNotes.chooseFileHint')}
            onPress={chooseFile}
          />
        )}
      </RowGroup>
      {error && <Notice text={t(`addNotes.fileErrors.${error}`)} />}
    </>
  );
}
