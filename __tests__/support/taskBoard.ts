import type {Page} from '@playwright/test';
import {expect, getText} from './browser';

/** Holds a board card until it lifts, then moves it to `pointerX` without releasing it. */
export async function dragTaskCard(page: Page, title: string, pointerX: number) {
  const {x, y} = await getText(page, title).boundingBox();
  await page.mouse.move(x + 100, y + 8);
  await page.mouse.down();
  await expect(page.getByTestId('dragged-card')).toBeVisible();
  await page.mouse.move(pointerX, y + 40, {steps: 5});
}
