// `npm run screenshots [-- <scenario name pattern>]`. VARIANTS is an optional variant name pattern.
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { launchBrowser, openApp } from '../support/browser';
import { startDevServer } from '../support/dev-server';
import type { Scenario } from './scenario';
import { applyVariant, createContactSheet, VARIANTS } from './variants';

const OUTPUT_DIRECTORY = 'screenshots';
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

const scenarioPattern = new RegExp(process.argv[2] ?? '', 'i');
const variants = VARIANTS.filter(({ name }) => new RegExp(process.env.VARIANTS ?? '').test(name));

/** Every export of every file in the scenario directory is a scenario. */
async function loadScenarios(): Promise<[string, Scenario][]> {
  const scenarios: [string, Scenario][] = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const exports: Record<string, Scenario> = await import(path.join(SCENARIO_DIRECTORY, fileName));
    for (const [exportName, scenario] of Object.entries(exports)) {
      const name = `${path.parse(fileName).name}/${exportName}`;
      if (typeof scenario === 'function' && scenarioPattern.test(name))
        scenarios.push([name, scenario]);
    }
  }
  return scenarios;
}

async function writeImage(relativePath: string, png: Buffer): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, png);
}

async function captureState(page: Page, stateName: string): Promise<void> {
  // The dev bar, and the overlay for errors that a scenario provokes, are not part of the app.
  const style = await page.addStyleTag({
    content: '[aria-label="Dev panel"], #error-toast, #error-overlay { display: none !important }',
  });
  const images = [];
  for (const variant of variants) {
    await applyVariant(page, variant);
    const png = await page.screenshot();
    await writeImage(`${variant.name}/${stateName}.png`, png);
    images.push({ variant, png });
  }
  await writeImage(`${stateName}.png`, await createContactSheet(images));
  await style.evaluate((element) => (element as Element).remove());
  if (VARIANTS[0]) await applyVariant(page, VARIANTS[0]);
  console.log(`${OUTPUT_DIRECTORY}/${stateName}.png`);
}

async function captureScreenshots(): Promise<void> {
  const server = await startDevServer();
  const browser = await launchBrowser();
  try {
    for (const [name, runScenario] of await loadScenarios()) {
      const page = await openApp(browser, server.previewUrl);
      page.on('pageerror', (error) => console.error(`${name}: ${error.message}`));
      page.on('console', (message) => {
        if (message.type() === 'error') console.error(`${name}: ${message.text()}`);
      });
      await runScenario(page, (stateName) => captureState(page, stateName));
      await page.close();
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

captureScreenshots().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
