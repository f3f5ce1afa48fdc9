import appSteps from '../../support/appSteps.js';

const { clickControl } = appSteps;

export async function captureScenes({ openApp, capture }) {
    const page = await openApp();
    await capture(page, 'home-empty');

    await clickControl(page, 'Library', 'tab');
    for (const title of [/^Peacock/, /Owl$/, 'Songbird']) {
        await clickControl(page, title);
        await clickControl(page, 'Back');
    }
    await clickControl(page, 'Home', 'tab');
    await capture(page, 'home');

    await clickControl(page, 'Actions for Songbird');
    await capture(page, 'home-page-actions');
    for (const action of ['Rename', 'Share', 'Delete']) {
        await clickControl(page, action);
        await capture(page, `home-${action.toLowerCase()}`);
        await clickControl(page, 'Cancel');
        await clickControl(page, 'Actions for Songbird');
    }
    await clickControl(page, 'Print');
    await clickControl(page, 'Colored', 'radio');
    await capture(page, 'print');
}
