import {parsePairingCode} from '../../../core/integrations/pairingCodes';
import type {PairingOutcome} from '../messages';
import {createElement, createIntroduction} from './elements';
import {t} from './i18n';

export function createPairingView(
  reason: 'unpaired' | 'unlinked',
  pairBrowser: (code: string) => Promise<PairingOutcome>,
  onPaired: () => void,
): HTMLElement[] {
  const input = createElement('input', {
    id: 'code',
    placeholder: 'XXXXX-XXXXX',
    autocomplete: 'off',
    autofocus: true,
    spellcheck: false,
  });
  input.setAttribute('aria-describedby', 'error');
  const errorText = createElement('p', {id: 'error', className: 'error', role: 'alert'});
  const button = createElement('button', {}, t('pairing.submit'));

  async function submitCode(event: Event): Promise<void> {
    event.preventDefault();
    const code = parsePairingCode(input.value);
    button.disabled = true;
    button.textContent = t('pairing.submitting');
    const outcome = code ? await pairBrowser(code) : 'malformed';
    if (outcome === 'paired') {
      onPaired();
      return;
    }
    button.disabled = false;
    button.textContent = t('pairing.submit');
    errorText.textContent = t(`pairing.errors.${outcome}`);
    input.ariaInvalid = 'true';
    input.focus();
  }

  return [
    createIntroduction(
      reason === 'unpaired' ? 'link' : 'unlink',
      t(`pairing.${reason}.title`),
      t(`pairing.${reason}.message`),
    ),
    createElement(
      'form',
      {onsubmit: submitCode},
      createElement('label', {htmlFor: input.id}, t('pairing.label')),
      input,
      errorText,
      button,
    ),
  ];
}
