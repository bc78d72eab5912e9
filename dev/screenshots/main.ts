import {availableParallelism} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';

import type {Browser} from 'playwright-core';
import {z} from 'zod';

import type {Language} from '@types';

import {runCommand} from '../../tools/common/runCommand';
import {openAppPage} from '../browser/appPage';
import {launchChromium} from '../browser/launchChromium';
import {startPreviewServer} from '../browser/previewServer';
import {auditControls} from './auditControls';
import type {Scene} from './scene';
import {allScenes} from './scenes/allScenes';

const ANIMATION_DURATION_MS = 500;
const VIEWPORTS = {'390x844': {width: 390, height: 844}, '320x568': {width: 320, height: 568}};

const optionsSchema = z.object({
  output: z.string('--output DIR is required'),
  pack: z.string().optional(),
  /** A regular expression for the scene names. */
  scene: z.string().default(''),
  theme: z.array(z.enum(['light', 'dark'])).default(['light', 'dark']),
  language: z.array(z.enum(['en', 'es'])).default(['en', 'es']),
  size: z.array(z.enum(['390x844', '320x568'])).default(['390x844', '320x568']),
  scale: z.coerce.number().min(1).max(3).default(1),
});
type Options = z.infer<typeof optionsSchema>;

interface Capture {
  scene: Scene;
  language: Language;
  size: keyof typeof VIEWPORTS;
}

function parseOptions(): Options {
  const single = {type: 'string'} as const;
  const multiple = {type: 'string', multiple: true} as const;
  const options = {
    output: single,
    pack: single,
    scene: single,
    scale: single,
    theme: multiple,
    language: multiple,
    size: multiple,
  };
  return optionsSchema.parse(parseArgs({options}).values);
}

/** Saves one picture per theme and returns the problems that the page reported. */
async function captureScene(
  browser: Browser,
  previewUrl: string,
  {scene, language, size}: Capture,
  options: Options,
): Promise<string[]> {
  const app = await openAppPage(browser, previewUrl, {
    language,
    colorScheme: options.theme[0],
    viewport: VIEWPORTS[size],
    deviceScaleFactor: options.scale,
    ...scene.setup,
  });
  const saveScreenshot = (suffix: string) =>
    app.page.screenshot({
      path: path.join(options.output, `${scene.name}.${language}.${size}.${suffix}.png`),
    });

  try {
    await scene.reachState?.(app);
    for (const colorScheme of options.theme) {
      await app.page.emulateMedia({colorScheme});
      // The page learns of the new scheme at its next frame.
      await app.page.evaluate('new Promise(requestAnimationFrame)');
      await app.page.waitForTimeout(ANIMATION_DURATION_MS);
      await app.waitForMaps();
      await saveScreenshot(colorScheme);
    }
    app.problems.push(...(await auditControls(app.page)));
  } catch (error) {
    app.problems.push(String(error));
    await saveScreenshot('failed');
  }
  await app.page.close();
  return app.problems;
}

/** Takes captures from a queue that several browsers share, until it is empty. */
async function drainCaptures(
  queue: Capture[],
  previewUrl: string,
  options: Options,
): Promise<void> {
  const browser = await launchChromium();
  for (let capture = queue.shift(); capture; capture = queue.shift()) {
    const problems = await captureScene(browser, previewUrl, capture, options);
    console.log(
      [`${capture.scene.name} ${capture.language} ${capture.size}`, ...problems].join('\n  '),
    );
    if (problems.length > 0) {
      process.exitCode = 1;
    }
  }
  await browser.close();
}

runCommand(async () => {
  const options = parseOptions();
  const captures = allScenes
    .filter(({name}) => new RegExp(options.scene).test(name))
    .flatMap(scene =>
      options.language.flatMap(language => options.size.map(size => ({scene, language, size}))),
    );

  const packFlags = options.pack ? ['--pack', options.pack] : ['--sample'];
  const server = await startPreviewServer([...packFlags, '--bundle']);
  const browserCount = Math.ceil(availableParallelism() / 2);
  await Promise.all(
    Array.from({length: browserCount}, () => drainCaptures(captures, server.url, options)),
  );
  server.stopServer();
});
