import type {ProfileDimensions} from '../../../core/contacts/types';
import {getAvatarColor, getInitials} from '../../../core/design/avatars';
import type {CaptureResult, ProfileCapture} from '../../../core/integrations/types';
import type {CaptureFailure} from '../messages';
import {createElement, createIcon, createIntroduction, type IconName} from './elements';
import {t} from './i18n';
import {EXTENSION_STRINGS} from './locales';

const DIMENSION_NAMES = Object.keys(EXTENSION_STRINGS.en.dimensions) as (keyof ProfileDimensions)[];

const FAILURE_ICONS: Record<CaptureFailure, IconName> = {
  notProfile: 'person-add',
  unrecognized: 'document-text',
  offline: 'cloud-offline',
  failed: 'alert',
};

function createAvatar({name, photoDataUri, profileUrl}: ProfileCapture): HTMLElement {
  if (photoDataUri) {
    return createElement('img', {className: 'avatar', src: photoDataUri, alt: ''});
  }
  const avatar = createElement('div', {className: 'avatar', ariaHidden: 'true'}, getInitials(name));
  avatar.style.background = getAvatarColor(profileUrl);
  return avatar;
}

function createDimensionBadge(name: keyof ProfileDimensions, value: unknown): HTMLElement {
  const label = t(`dimensions.${name}`);
  if (!value) {
    return createElement(
      'li',
      {className: 'missing', ariaLabel: t('saved.missing', {name: label})},
      label,
    );
  }
  return createElement('li', {}, createIcon('checkmark'), label);
}

function createNotice(
  tone: 'primary' | 'success' | 'accent',
  icon: IconName,
  text: string,
): HTMLElement {
  return createElement('div', {className: `notice ${tone}`}, createIcon(icon), text);
}

export function createSavingView(): HTMLElement[] {
  const createBar = (): HTMLElement => createElement('div', {className: 'bar'});
  return [
    createNotice('primary', 'cloud-upload', t('saving')),
    createElement(
      'section',
      {className: 'card person skeleton'},
      createElement('div', {className: 'avatar'}),
      createElement('div', {}, createBar(), createBar()),
    ),
    createElement(
      'section',
      {className: 'card skeleton'},
      createBar(),
      createBar(),
      createBar(),
      createBar(),
    ),
  ];
}

export function createSavedView(
  capture: ProfileCapture,
  {isNewContact, hasRoleChanged}: CaptureResult,
): HTMLElement[] {
  const {name, dimensions} = capture;
  const counts = {
    capturedCount: Object.keys(dimensions).length,
    totalCount: DIMENSION_NAMES.length,
  };
  return [
    createNotice(
      'success',
      'checkmark-circle',
      t(isNewContact ? 'saved.created' : 'saved.updated'),
    ),
    createElement(
      'section',
      {className: 'card person'},
      createAvatar(capture),
      createElement(
        'div',
        {},
        createElement('h1', {}, name),
        createElement('p', {}, dimensions.headline ?? dimensions.location ?? ''),
      ),
    ),
    ...(hasRoleChanged ? [createNotice('accent', 'briefcase', t('saved.roleChanged'))] : []),
    createElement(
      'section',
      {className: 'card'},
      createElement(
        'h2',
        {},
        t('saved.details'),
        createElement('span', {}, t('saved.detailCount', counts)),
      ),
      createElement(
        'ul',
        {},
        ...DIMENSION_NAMES.map(key => createDimensionBadge(key, dimensions[key])),
      ),
      counts.capturedCount < counts.totalCount && createElement('p', {}, t('saved.hint')),
    ),
  ];
}

export function createFailureView(failure: CaptureFailure, onRetry: () => void): HTMLElement[] {
  const introduction = createIntroduction(
    FAILURE_ICONS[failure],
    t(`failures.${failure}.title`),
    t(`failures.${failure}.message`),
  );
  return failure === 'notProfile'
    ? [introduction]
    : [
        introduction,
        createElement('button', {onclick: onRetry}, createIcon('refresh'), t('retry')),
      ];
}
