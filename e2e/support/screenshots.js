import fs from 'node:fs/promises';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

/** Returns a screenshot once the images have loaded and two consecutive frames are equal. */
async function takeStableScreenshot(page) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  const takeScreenshot = () => page.screenshot({ animations: 'disabled' });
  let screenshot = await takeScreenshot();
  await expect
    .poll(async () => {
      const previousScreenshot = screenshot;
      screenshot = await takeScreenshot();
      return screenshot.equals(previousScreenshot);
    }, 'the screen stops changing')
    .toBe(true);
  return screenshot;
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // No page has a frame, so axe needs no second page in which to merge the frames' results.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/**
 * Writes build/screenshots/<variant>/<test file>-<name>.png. A serious accessibility violation
 * fails the test, after its remaining captures.
 */
export async function captureScreen(page, name) {
  const { file, project } = test.info();
  const variantDirectory = path.join(OUTPUT_DIRECTORY, project.name);
  await fs.mkdir(variantDirectory, { recursive: true });
  await fs.writeFile(
    path.join(variantDirectory, `${path.basename(file, '.spec.js')}-${name}.png`),
    await takeStableScreenshot(page),
  );
  expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
}
