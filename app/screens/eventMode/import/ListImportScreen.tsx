import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_PASTED_LENGTH} from '../../../../core/eventMode/limits';
import type {ListSource} from '../../../../core/eventMode/listImport';
import type {EventList} from '../../../../core/eventMode/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {StackHeader} from '../../../components/Header';
import {IconTile} from '../../../components/IconTile';
import {Column, Row} from '../../../components/Layout';
import {Notice} from '../../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {TextField} from '../../../components/TextField';
import {useDevice} from '../../../context/RuntimeContext';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectIsOnline} from '../../../redux/slices/environmentSlice';
import {uploadListFile} from '../../../redux/thunks/eventListThunks';
import type {EventProps} from '../withEvent';
import {getImportErrorText} from './importErrorText';
import {ListReview} from './ListReview';

/** Asks for a file or a pasted text, and then shows what it holds. */
export function ListImportScreen({event, list}: EventProps & {list: EventList}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const isOnline = useAppSelector(selectIsOnline);
  const [text, setText] = useState('');
  const [source, setSource] = useState<ListSource | null>(null);
  const [isUploading, setIsUploading] = useState(false);
  const [fileError, setFileError] = useState<string | null>(null);
  const closeScreen = useCloseScreen(text !== '');
  const isTooLong = text.length > MAX_PASTED_LENGTH;

  async function chooseFile(): Promise<void> {
    setFileError(null);
    setIsUploading(true);
    try {
      const file = await device.pickFile('any');
      setSource(file && (await dispatch(uploadListFile(file))));
    } catch (error) {
      setFileError(getImportErrorText(error, t));
    } finally {
      setIsUploading(false);
    }
  }

  if (source) {
    return (
      <ListReview
        event={event}
        list={list}
        source={source}
        onBack={() => setSource(null)}
        onImported={() => closeScreen()}
      />
    );
  }
  return (
    <Screen>
      <StackHeader backKind="close" title={t(`eventMode.lists.${list}.addTitle`)} />
      <ScrollContent>
        {!isOnline && (
          <Notice icon="cloud-offline" tone="warning" text={t('eventMode.import.offline')} />
        )}
        <Card>
          <Row>
            <IconTile icon="document-text" />
            <Column gap={0} isFlexible>
              <AppText variant="strong">{t('eventMode.import.fromFile')}</AppText>
              <AppText variant="caption" color="secondary">
                {t(`eventMode.lists.${list}.fileHint`)}
              </AppText>
            </Column>
          </Row>
          {fileError !== null && <Notice text={fileError} />}
          <Button
            variant="tinted"
            label={t('eventMode.import.chooseFile')}
            isLoading={isUploading}
            onPress={chooseFile}
          />
        </Card>
        <SectionHeader title={t('eventMode.import.paste')} />
        <TextField
          multiline
          autoCorrect={false}
          label={t(`eventMode.lists.${list}.pasteLabel`)}
          placeholder={t(`eventMode.lists.${list}.pastePlaceholder`)}
          error={isTooLong ? t('eventMode.import.textTooLong') : undefined}
          value={text}
          onChangeText={setText}
          style={styles.text}
        />
      </ScrollContent>
      <BottomBar>
        <Button
          label={t('import.columns.submit')}
          disabled={text.trim() === '' || isTooLong}
          onPress={() => setSource({text})}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({text: {height: 200}});
