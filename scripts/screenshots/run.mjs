// npm run screenshots -- [SCENE_FILE...] [--size small|phone|tablet] [--scale 2]. Needs `npm run dev` running.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import browserSupport from '../support/openApp.js';

const { launchBrowser, openApp, SCREEN_SIZES } = browserSupport;
const ANIMATION_DURATION_MS = 500;

const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
        size: { type: 'string', multiple: true, default: Object.keys(SCREEN_SIZES) },
        scale: { type: 'string', default: '1' },
    },
});
const allSceneNames = readdirSync(new URL('scenes', import.meta.url)).map((fileName) => path.parse(fileName).name);

for (const sceneName of positionals.length > 0 ? positionals : allSceneNames) {
    const { captureScenes } = await import(`./scenes/${sceneName}.mjs`);
    for (const size of options.size) {
        const browser = await launchBrowser();
        try {
            await captureScenes({
                openApp: (appOptions) =>
                    openApp(browser, { size, deviceScaleFactor: Number(options.scale), ...appOptions }),
                async capture(page, name) {
                    const outputPath = `output/screenshots/${size}/${name}.png`;
                    await page.waitForTimeout(ANIMATION_DURATION_MS);
                    await page.screenshot({ path: outputPath });
                    console.log(outputPath);
                },
            });
        } finally {
            await browser.close();
        }
    }
}
