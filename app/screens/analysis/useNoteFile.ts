import noop from 'lodash/noop';
import {useEffect, useState} from 'react';
import {useDevice} from '../../context/RuntimeContext';
import {useAppDispatch} from '../../redux/hooks';
import {
  type NoteFileError,
  type StagedNoteFile,
  stageNoteFile,
} from '../../redux/thunks/noteThunks';

export interface NoteFileHandle {
  file: StagedNoteFile | null;
  error: NoteFileError | null;
  chooseFile: () => Promise<void>;
  removeFile: () => void;
}

/** Picks a transcript file, and deletes its staged copy when it is no longer shown. */
export function useNoteFile(): NoteFileHandle {
  const device = useDevice();
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<StagedNoteFile | NoteFileError | null>(null);
  const file = typeof result === 'string' ? null : result;

  useEffect(
    () => () => {
      if (file) {
        device.files.deletePath(file.path).catch(noop);
      }
    },
    [device, file],
  );

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await device.pickFile('any');
      setResult(pickedFile && (await dispatch(stageNoteFile(pickedFile))));
    } catch {
      setResult('unreadable');
    }
  }

  return {
    file,
    error: typeof result === 'string' ? result : null,
    chooseFile,
    removeFile: () => setResult(null),
  };
}
