import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SPACING} from '../../../core/design/tokens';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {HighlightCard} from '../../components/Gradient';
import {StackHeader} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {Column} from '../../components/Layout';
import {Screen, ScrollContent} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';

export const LEGAL_DOCUMENTS = ['privacy', 'terms'] as const;
export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number];

export const LEGAL_ICONS = {privacy: 'shield-checkmark', terms: 'document-text'} as const;

/** Also shown before sign-in, so it uses no session. */
export function LegalScreen({route}: Pick<ScreenProps<'Legal'>, 'route'>): ReactElement {
  const {t} = useTranslation();
  const {document} = route.params;
  const {title, summary, sections} = t(`legal.${document}`, {returnObjects: true});
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollContent>
        <HighlightCard>
          <Icon name={LEGAL_ICONS[document]} size={28} color="onFill" />
          <AppText variant="strong" color="onFill">
            {summary}
          </AppText>
          <AppText variant="caption" color="onFill">
            {t('legal.updated')}
          </AppText>
        </HighlightCard>
        <Card>
          <Column gap={SPACING.screen}>
            {Object.values(sections).map((section, index) => (
              <Column key={section.title} gap={SPACING.tiny}>
                <AppText role="heading" variant="section">
                  {index + 1}. {section.title}
                </AppText>
                <AppText selectable color="secondary">
                  {section.text}
                </AppText>
              </Column>
            ))}
          </Column>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
