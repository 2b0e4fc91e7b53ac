import type {Locator, Page} from '@playwright/test';
import {getText} from './browser';

export async function getCenter(locator: Locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Drags `avatar` onto the label of a ring and keeps the pointer down. Returns that point. */
export async function dragOverRing(page: Page, avatar: Locator, ringName: string) {
  await avatar.hover();
  const point = await getCenter(getText(page, ringName));
  await page.mouse.down();
  await page.mouse.move(point.x, point.y, {steps: 20});
  return point;
}
