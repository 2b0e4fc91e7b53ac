import {CommonActions, useNavigation, usePreventRemove} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ColumnMapping} from '../../../../core/import/columns';
import type {ImportSource} from '../../../../core/import/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {StackHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {BottomBar, Screen} from '../../../components/Screen';
import {TagField} from '../../../components/TagPicker';
import {useSession} from '../../../context/SessionContext';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useAppDispatch} from '../../../redux/hooks';
import type {ImportPreview} from '../../../redux/thunks/importPreviewThunks';
import {startImport} from '../../../redux/thunks/importThunks';
import {CountsCard} from '../CountsCard';
import {ColumnMappingView} from './ColumnMappingView';
import {PreviewList} from './PreviewList';
import {useRowSelection} from './useRowSelection';

/** Sources whose name says how the owner knows these people, and so makes a useful tag. */
const TAGGED_SOURCES: ImportSource[] = ['linkedin', 'telegram', 'whatsapp'];

interface PreviewViewProps {
  preview: ImportPreview;
  notice: ReactNode;
  onMappingChange: (mapping: ColumnMapping) => void;
}

export function PreviewView({preview, notice, onMappingChange}: PreviewViewProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {device, messages} = useSession();
  const selection = useRowSelection(preview);
  const {rows, rowsByKind, selectedCounts} = selection;
  const {source, table} = preview;
  const initialTags: string[] = TAGGED_SOURCES.includes(source) ? [source] : [];
  const [tags, setTags] = useState(initialTags);
  const [isMappingVisible, setIsMappingVisible] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const submission = useRef<Promise<string> | null>(null);
  const closeScreen = useCloseScreen(
    !isMappingVisible && (selection.isChanged || !isEqual(tags, initialTags)),
  );
  usePreventRemove(isMappingVisible, () => setIsMappingVisible(false));

  function replaceWithDetail(importId: string): void {
    navigation.dispatch(state => {
      const earlierRoutes = state.routes.filter(
        ({name}) => name !== 'Import' && name !== 'ImportReview',
      );
      return CommonActions.reset({
        index: earlierRoutes.length,
        routes: [...earlierRoutes, {name: 'ImportDetail', params: {importId}}] as never,
      });
    });
  }

  async function submitImport(): Promise<void> {
    setIsSubmitting(true);
    try {
      submission.current ??= dispatch(startImport({...preview, rows}, selection.getAction, tags));
      const importId = await submission.current;
      device.playHaptic('success');
      closeScreen(() => replaceWithDetail(importId));
    } catch {
      submission.current = null;
      setIsSubmitting(false);
      messages.showToast({text: t('import.review.notStarted'), tone: 'error'});
    }
  }

  if (table && isMappingVisible) {
    return (
      <ColumnMappingView
        table={table}
        onSubmit={mapping =>
          isEqual(mapping, table.mapping) ? setIsMappingVisible(false) : onMappingChange(mapping)
        }
      />
    );
  }
  const selectedCount = selectedCounts.new + selectedCounts.duplicate + selectedCounts.invalid;
  const omittedCount = rowsByKind.invalid.length - selectedCounts.invalid;
  return (
    <Screen>
      <StackHeader title={t('import.review.title')}>
        {table && (
          <IconButton
            icon="options"
            label={t('import.columns.title')}
            onPress={() => setIsMappingVisible(true)}
          />
        )}
      </StackHeader>
      <PreviewList selection={selection}>
        {notice}
        <CountsCard
          counts={[
            {label: t('import.review.sections.new'), count: rowsByKind.new.length, tone: 'success'},
            {
              label: t('import.review.sections.duplicate'),
              count: rowsByKind.duplicate.length,
              tone: 'warning',
            },
            {
              label: t('import.review.sections.invalid'),
              count: rowsByKind.invalid.length,
              tone: 'error',
            },
          ]}
        />
        <TagField label={t('import.review.addTags')} tags={tags} onChange={setTags} />
      </PreviewList>
      <BottomBar>
        {omittedCount > 0 && (
          <AppText variant="caption" color="secondary" isCentered>
            {t('import.review.omitted', {count: omittedCount})}
          </AppText>
        )}
        <Button
          label={t('import.review.submit', {count: selectedCount})}
          disabled={selectedCount === 0}
          isLoading={isSubmitting || selection.isMatching}
          onPress={submitImport}
        />
      </BottomBar>
    </Screen>
  );
}
