// Touch and pen input for Canvas and Edit lines in the browser preview. CommonJS, because both Node scripts and Jest
// load this file. Positions are `[x, y]` in fractions of the fitted page.
const { getCdpSession } = require('./cdpSession');

const A4_ASPECT_RATIO = 1754 / 2480;
const FIT_MARGIN = { x: 20, y: 12 };
const PINCH_STEP_COUNT = 8;

/** Returns functions that send input to the viewport in `locator`. `aspectRatio` is the page's width over its height. */
async function createPageInput(locator, aspectRatio) {
    const area = await locator.boundingBox();
    const session = await getCdpSession(locator.page());

    const pageWidth = Math.min(area.width - 2 * FIT_MARGIN.x, (area.height - 2 * FIT_MARGIN.y) * aspectRatio);
    const getScreenPoint = ([x, y]) => ({
        x: area.x + area.width / 2 + (x - 0.5) * pageWidth,
        y: area.y + area.height / 2 + ((y - 0.5) * pageWidth) / aspectRatio,
    });

    const sendTouches = (type, positions) =>
        session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: positions.map((position, id) => ({ id, ...getScreenPoint(position) })),
        });

    async function drawWithFinger([firstPosition, ...otherPositions]) {
        await sendTouches('touchStart', [firstPosition]);
        for (const position of otherPositions) {
            await sendTouches('touchMove', [position]);
        }
        await sendTouches('touchEnd', []);
    }

    return {
        getScreenPoint,
        sendTouches,
        drawWithFinger,
        tap: (position) => drawWithFinger([position]),

        /** `stylus` is `{ force, tiltX }`. */
        async drawWithPen(positions, stylus) {
            const sendPen = (type, position) =>
                session.send('Input.dispatchMouseEvent', {
                    type,
                    pointerType: 'pen',
                    button: 'left',
                    buttons: type === 'mouseReleased' ? 0 : 1,
                    clickCount: 1,
                    ...stylus,
                    ...getScreenPoint(position),
                });
            await sendPen('mousePressed', positions[0]);
            for (const position of positions.slice(1)) {
                await sendPen('mouseMoved', position);
            }
            await sendPen('mouseReleased', positions.at(-1));
        },

        /** The first finger moves a little before the second one lands, as in a real pinch. */
        async pinchOpen([x, y], factor) {
            const getFingers = (scale) => [-1, 1].map((side) => [x + side * 0.1 * scale, y]);
            await sendTouches('touchStart', getFingers(0.8).slice(0, 1));
            await sendTouches('touchMove', getFingers(1).slice(0, 1));
            await sendTouches('touchStart', getFingers(1));
            for (let step = 1; step <= PINCH_STEP_COUNT; step += 1) {
                await sendTouches('touchMove', getFingers(1 + ((factor - 1) * step) / PINCH_STEP_COUNT));
            }
            await sendTouches('touchEnd', []);
        },
    };
}

/** Opens a library page from Home and returns functions that send input to it. */
async function openLibraryPage(page, title) {
    await page.getByRole('tab', { name: 'Library' }).click();
    await page.getByRole('button', { name: title, exact: true }).click();
    return createPageInput(page.getByTestId('coloring-canvas'), A4_ASPECT_RATIO);
}

module.exports = { createPageInput, openLibraryPage };
