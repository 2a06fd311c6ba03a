import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
// A spinner or a skeleton never stops changing.
const MAX_ATTEMPT_COUNT = 5;

const SCREENS = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

/** Writes `name`-light.png and `name`-dark.png, and with `small` also `name`-small.png. */
export type Capture = (name: string, options?: { small?: boolean }) => Promise<void>;

export async function createCapture(page: Page): Promise<Capture> {
  const devTools = await page.context().newCDPSession(page);

  async function setScreen({ viewport, insets }: typeof SCREENS.regular): Promise<void> {
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await setScreen(SCREENS.regular);

  return async (name, { small = false } = {}) => {
    await saveScreenshot(page, `${name}-light`);
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot(page, `${name}-dark`);
    await page.emulateMedia({ colorScheme: 'light' });
    if (small) {
      await setScreen(SCREENS.small);
      await saveScreenshot(page, `${name}-small`);
      await setScreen(SCREENS.regular);
    }
  };
}

/** Repeats until two consecutive screenshots are equal, so that transitions have ended. */
async function saveScreenshot(page: Page, fileStem: string): Promise<void> {
  let screenshot = await takeScreenshot(page);
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const previousScreenshot = screenshot;
    screenshot = await takeScreenshot(page);
    if (screenshot.equals(previousScreenshot)) break;
  }
  await writeFile(`${OUTPUT_DIRECTORY}/${fileStem}.png`, screenshot);
}

async function takeScreenshot(page: Page): Promise<Buffer> {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  });
  return page.screenshot({ animations: 'disabled' });
}
