import isEqual from 'lodash/isEqual';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getSummaryPoints} from '../../../../core/interactions/transcript';
import type {Interaction} from '../../../../core/interactions/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {FormScreen} from '../../../components/FormScreen';
import {MissingRecordScreen} from '../../../components/MissingRecordScreen';
import {TextField} from '../../../components/TextField';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useRecord} from '../../../hooks/useRecord';
import type {ScreenProps} from '../../../navigation/types';
import {useAppDispatch} from '../../../redux/hooks';
import {updateInteraction} from '../../../redux/thunks/interactionThunks';

const MAX_POINT_LENGTH = 2000;

function SummaryForm({interaction}: {interaction: Interaction}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [points, setPoints] = useState(getSummaryPoints(interaction));
  const closeScreen = useCloseScreen(!isEqual(points, getSummaryPoints(interaction)));
  const isOriginal = isEqual(points, interaction.summaryPoints);

  function changePoint(changedIndex: number, text: string): void {
    setPoints(points.map((point, index) => (index === changedIndex ? {...point, text} : point)));
  }

  function saveSummary(): void {
    const correctedSummaryPoints = isOriginal ? null : points.filter(({text}) => text.trim());
    dispatch(updateInteraction(interaction.id, {correctedSummaryPoints}));
  }

  return (
    <FormScreen title={t('interactions.editSummary')} onSubmit={() => closeScreen(saveSummary)}>
      <AppText color="secondary">{t('interactions.editSummaryHint')}</AppText>
      {points.map(({text}, index) => (
        <TextField
          key={index}
          multiline
          label={t('interactions.summaryPoint', {position: index + 1})}
          maxLength={MAX_POINT_LENGTH}
          value={text}
          onChangeText={nextText => changePoint(index, nextText)}
        />
      ))}
      {!isOriginal && (
        <Button
          variant="tinted"
          icon="arrow-undo"
          label={t('interactions.restoreSummary')}
          onPress={() => setPoints(interaction.summaryPoints)}
        />
      )}
    </FormScreen>
  );
}

export function SummaryEditScreen({route}: ScreenProps<'SummaryEdit'>): ReactElement {
  const interaction = useRecord('interactions', route.params.interactionId);
  return interaction ? (
    <SummaryForm interaction={interaction} />
  ) : (
    <MissingRecordScreen collection="interactions" />
  );
}
