import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
];

/** Lists each control without a label, and each text with a contrast below WCAG's 4.5:1. */
export async function listAccessibilityViolations(page: Page) {
  const {violations} = await new AxeBuilder({page}).withRules(RULES).setLegacyMode().analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, any}) => `${id}: ${html.slice(-120)} ${any[0]?.message}`),
  );
}
