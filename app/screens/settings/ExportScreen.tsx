import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {EXPORT_FORMATS, type ExportFormat} from '../../../core/account/exports';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen, ScrollContent} from '../../components/Screen';
import {useTheme} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsOnline} from '../../redux/slices/environmentSlice';
import {shareExport} from '../../redux/thunks/exportThunks';
import {SettingsIntro} from './SettingsIntro';

const FORMAT_TILES = {
  json: {icon: 'archive', tone: 'accent'},
  vcf: {icon: 'people', tone: 'primary'},
  csv: {icon: 'grid', tone: 'success'},
} as const;

export function ExportScreen(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [activeFormat, setActiveFormat] = useState<ExportFormat | null>(null);
  const [recordCount, setRecordCount] = useState(0);
  const progressText =
    recordCount > 0
      ? t('settings.export.progress', {count: recordCount})
      : t('settings.export.preparing');

  // Cancelling and leaving the screen both abort the download.
  useEffect(() => {
    if (!activeFormat) {
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;
    dispatch(shareExport(activeFormat, {signal, onProgress: setRecordCount})).then(() => {
      if (!signal.aborted) {
        setActiveFormat(null);
      }
    });
    return () => controller.abort();
  }, [dispatch, activeFormat]);

  function startExport(format: ExportFormat): void {
    setRecordCount(0);
    setActiveFormat(format);
  }

  return (
    <Screen>
      <StackHeader title={t('settings.export.title')} />
      <ScrollContent>
        <SettingsIntro
          icon="download"
          title={t('settings.export.heading')}
          message={t('settings.export.message')}
        />
        {!isOnline && (
          <Notice icon="cloud-offline" tone="warning" text={t('settings.export.offline')} />
        )}
        <RowGroup>
          {EXPORT_FORMATS.map(format => {
            const isActive = format === activeFormat;
            return (
              <ListRow
                key={format}
                {...FORMAT_TILES[format]}
                title={t(`settings.export.formats.${format}.title`)}
                subtitle={isActive ? progressText : t(`settings.export.formats.${format}.hint`)}
                trailing={
                  isActive ? (
                    <ActivityIndicator aria-hidden color={colors.primary} />
                  ) : (
                    <Icon name="share-outline" />
                  )
                }
                disabled={!isOnline || activeFormat !== null}
                onPress={isActive ? undefined : () => startExport(format)}
              />
            );
          })}
        </RowGroup>
        {activeFormat && (
          <Button
            variant="tinted"
            label={t('common.cancel')}
            onPress={() => setActiveFormat(null)}
          />
        )}
        <AppText variant="caption" color="secondary" isCentered>
          {t('settings.export.audio')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
