import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../core/design/tokens';
import {Button} from '../../components/Button';
import {Card, RowGroup} from '../../components/Card';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollContent} from '../../components/Screen';
import {Skeleton, SkeletonBar} from '../../components/Skeleton';
import {showToast} from '../../components/Toast';
import {Toggle} from '../../components/Toggle';
import {useDevice} from '../../context/RuntimeContext';
import {usePhoto} from '../../hooks/usePhoto';
import {useAppSelector} from '../../redux/hooks';
import {selectCard} from '../../redux/selectors/cardSelectors';
import {selectIsLoaded} from '../../redux/selectors/recordSelectors';
import {CardFace} from './CardFace';
import {CardQrCode} from './CardQrCode';
import {useCardVisibility} from './useCardVisibility';

function ShareButtons({url}: {url: string | null}): ReactElement {
  const {t} = useTranslation();
  const device = useDevice();

  function shareLink(link: string): void {
    device.shareText(link).catch(() => showToast({text: t('common.shareFailed'), tone: 'error'}));
  }

  function copyLink(link: string): void {
    device.copyText(link);
    device.playHaptic('success');
    showToast({text: t('card.linkCopied')});
  }

  return (
    <Row>
      <Button
        icon="share-outline"
        label={t('card.share')}
        disabled={!url}
        onPress={() => url && shareLink(url)}
        style={styles.button}
      />
      <Button
        variant="tinted"
        icon="link"
        label={t('card.copyLink')}
        disabled={!url}
        onPress={() => url && copyLink(url)}
        style={styles.button}
      />
    </Row>
  );
}

function LoadedCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const card = useAppSelector(selectCard);
  const imageUri = usePhoto(card.photoUrl);
  const {statusText, publicUrl, setPublic} = useCardVisibility();
  const {bio, emails, phones, links} = card.fields;
  const hasDetails = [bio, emails, phones, links].some(({length}) => length > 0);
  return (
    <>
      <CardFace fields={card.fields} imageUri={imageUri}>
        <CardQrCode size={196} onPress={() => navigation.navigate('CardQrCode')} />
      </CardFace>
      <ShareButtons url={publicUrl} />
      <RowGroup>
        <ListRow
          icon="globe-outline"
          tone={publicUrl ? 'success' : 'secondary'}
          title={t('card.public')}
          subtitle={statusText}
          control={<Toggle label={t('card.public')} isOn={card.public} onChange={setPublic} />}
        />
        {hasDetails ? (
          <ListRow
            icon="eye"
            title={t('card.preview')}
            subtitle={t('card.previewHint')}
            onPress={() => navigation.navigate('CardPreview')}
          />
        ) : (
          <ListRow
            icon="create"
            tone="accent"
            title={t('card.addDetails')}
            subtitle={t('card.addDetailsHint')}
            onPress={() => navigation.navigate('CardEdit')}
          />
        )}
      </RowGroup>
    </>
  );
}

function CardSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card style={styles.skeleton}>
        <SkeletonBar width={70} height={70} />
        <SkeletonBar width="45%" height={22} />
        <SkeletonBar width="60%" />
      </Card>
    </Skeleton>
  );
}

export function CardScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useAppSelector(state => selectIsLoaded(state, 'cards'));
  return (
    <Screen>
      <TabHeader title={t('card.title')}>
        <IconButton
          icon="create-outline"
          label={t('card.edit')}
          disabled={!isLoaded}
          onPress={() => navigation.navigate('CardEdit')}
        />
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <ScrollContent>{isLoaded ? <LoadedCard /> : <CardSkeleton />}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, paddingHorizontal: SPACING.small},
  skeleton: {height: 400, alignItems: 'center'},
});
