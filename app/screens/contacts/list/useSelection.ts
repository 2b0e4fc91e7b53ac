import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler} from 'react-native';
import {useDevice} from '../../../context/RuntimeContext';

interface Selection {
  /** Null while the list is not in selection mode. */
  selectedIds: Set<string> | null;
  setSelectedIds: (ids: Set<string> | null) => void;
  /** Also enters selection mode. Its identity is stable. */
  toggleId: (id: string) => void;
}

export function useSelection(): Selection {
  const device = useDevice();
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  const toggleId = useCallback(
    (id: string) => {
      device.playHaptic('selection');
      setSelectedIds(currentIds => {
        const ids = new Set(currentIds);
        return ids.delete(id) ? ids : ids.add(id);
      });
    },
    [device],
  );
  return {selectedIds, setSelectedIds, toggleId};
}
