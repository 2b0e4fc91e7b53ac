import {useEffect} from 'react';
import {useAppStore} from '../../redux/hooks';
import {startImportQueue} from '../../sync/importQueue';

export function useImportEffects(): void {
  const store = useAppStore();
  useEffect(() => startImportQueue(store), [store]);
}
