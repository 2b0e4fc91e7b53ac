import type {Page} from '@playwright/test';
import {expect} from './browser';

export function getMapFrame(page: Page) {
  return page.locator('iframe[title="Map"]').filter({visible: true}).contentFrame();
}

/** Waits until a tile has more colours than plain land or sea, which takes a coast or a label. */
export async function waitUntilMapIsDrawn(page: Page) {
  const countColors = () =>
    getMapFrame(page)
      .locator('canvas')
      .evaluateAll((canvases: HTMLCanvasElement[]) =>
        Math.max(
          0,
          ...canvases.map(canvas => {
            const {data} = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
            return new Set(new Uint32Array(data.buffer)).size;
          }),
        ),
      );
  await expect.poll(countColors).toBeGreaterThan(20);
}
