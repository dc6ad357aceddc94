import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import playwrightConfig from '../../playwright.config';
import { REPOSITORY_ROOT } from '../runner/stack';
import { openScene, openSceneHost } from './openScene';
import type { Scene, SceneTable } from './scene';
import { authScenes } from './scenes/authScenes';
import { bagScenes } from './scenes/bagScenes';
import { brewScenes } from './scenes/brewScenes';
import { buildCurationScenes } from './scenes/curationScenes';
import { buildDiscoverScenes } from './scenes/discoverScenes';
import { feedScenes } from './scenes/feedScenes';
import { logbookScenes } from './scenes/logbookScenes';
import { buildProfileScenes } from './scenes/profileScenes';
import { scanScenes } from './scenes/scanScenes';
import { settingsScenes } from './scenes/settingsScenes';
import { fetchSamplePost } from './seedRecords';
import { scrollToEnd } from './steps';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.local/screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [DEFAULT_VIEWPORT, { width: 430, height: 932 }, { width: 320, height: 640 }];

const { values: options } = parseArgs({
  options: {
    scene: { type: 'string', default: '' },
    scheme: { type: 'string', default: '' },
    width: { type: 'string', default: '' },
    scale: { type: 'string', default: '1' },
  },
});

/** Each filter option is a regular expression. */
function applyFilter<Item>(
  option: 'scene' | 'scheme' | 'width',
  items: readonly Item[],
  getName: (item: Item) => string,
): Item[] {
  const matches = items.filter(item => new RegExp(options[option]).test(getName(item)));
  if (matches.length === 0) {
    throw new Error(`--${option} ${options[option]} matches none of ${items.map(getName)}`);
  }
  return matches;
}

async function loadScenes(): Promise<SceneTable> {
  const samplePost = await fetchSamplePost().catch((cause: unknown) => {
    throw new Error('Cannot read the seeded data. Start `npm run dev` first.', { cause });
  });
  return {
    ...logbookScenes,
    ...scanScenes,
    ...brewScenes,
    ...bagScenes,
    ...feedScenes,
    ...buildDiscoverScenes(samplePost),
    ...buildProfileScenes(samplePost),
    ...settingsScenes,
    ...buildCurationScenes(samplePost),
    ...authScenes,
  };
}

const colorSchemes = applyFilter('scheme', COLOR_SCHEMES, String);
const viewports = applyFilter('width', VIEWPORTS, ({ width }) => String(width));

/** Reaches the scene once, captures each of its variants and returns the audit's findings. */
async function captureScene(page: Page, name: string, scene: Scene): Promise<string[]> {
  const findings = new Set<string>();
  await page.setViewportSize(DEFAULT_VIEWPORT);
  await openScene(page, scene);
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await page.evaluate(() => window.sceneHost.waitUntilStable());
      if (scene.steps?.at(-1) === scrollToEnd) {
        await scrollToEnd(page);
        await page.evaluate(() => window.sceneHost.waitUntilStable());
      }
      const variant = `${viewport.width}-${colorScheme}`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
      const problems = await page.evaluate(() => window.sceneHost.auditLayout());
      problems.forEach(problem => findings.add(`at ${viewport.width}: ${problem}`));
    }
  }
  return [...findings];
}

async function captureScreens(): Promise<void> {
  const scenes = applyFilter('scene', Object.entries(await loadScenes()), ([name]) => name);
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await openSceneHost(browser, Number(options.scale));
  let findingCount = 0;
  for (const [name, scene] of scenes) {
    const findings = await captureScene(page, name, scene).catch(async (error: unknown) => {
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'failed', `${name}.png`) });
      return [`was not reached: ${error}`];
    });
    console.log([name, ...findings].join('\n  '));
    findingCount += findings.length;
  }
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await browser.close();
  console.log(`\n${scenes.length} scenes in ${OUTPUT_DIRECTORY}, ${findingCount} findings`);
  process.exitCode = findingCount > 0 ? 1 : 0;
}

void captureScreens();
