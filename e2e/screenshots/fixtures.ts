import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';
import { test as baseTest } from '../support/fixtures';
import { findScreenViolations } from './screen-violations';

export { expect };

const MAX_CAPTURE_COUNT = 8;

/** Captures until two consecutive images are equal, so transitions have ended. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  await page.evaluate(() => document.fonts.ready);
  let previousImage: Buffer = Buffer.alloc(0);
  for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
    const image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

export const test = baseTest.extend<{
  /**
   * Writes the screen of `phone` to `screenshots/<project>/<name>.png`, and
   * fails the test for each result of `findScreenViolations`.
   */
  captureScreen: (name: string) => Promise<void>;
}>({
  captureScreen: async ({ phone }, provide, { project }) => {
    const directory = path.join(PROJECT_DIRECTORY, 'screenshots', project.name);
    await mkdir(directory, { recursive: true });
    await provide(async name => {
      const image = await takeStableScreenshot(phone.page);
      await writeFile(path.join(directory, `${name}.png`), image);
      const violations = await phone.page.evaluate(findScreenViolations);
      expect.soft(violations, `violations in ${name}`).toEqual([]);
    });
  },
});
