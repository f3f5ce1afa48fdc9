import sharp from 'sharp';
import { drawSurroundings } from '../../src/graphics/composition/drawSurroundings';
import { getFrameBounds, PAGE_SIZES } from '../../src/graphics/composition/pageStyle';
import { formatLineArt } from '../../src/graphics/drawing/formatLineArt';
import { encodePage } from '../../src/graphics/page/renderPage';
import { loadSkia } from '../support/loadSkia.mjs';

const PREVIEW_LONG_EDGE = 480;
const NO_SUBJECT = { silhouette: [], cutEdges: {}, faceBounds: [] };

/** Returns the PNG bytes of a scene in portrait, without a subject. */
export async function renderPreview(sceneId) {
    const size = PAGE_SIZES.portrait;
    const frame = getFrameBounds(size);
    const { ink } = drawSurroundings({ subject: NO_SUBJECT, frame, viewport: frame, sceneId, orientation: 'portrait' });
    const png = encodePage(
        await loadSkia(),
        { lineArt: formatLineArt({ ...size, ...ink }) },
        { longEdge: PREVIEW_LONG_EDGE },
    );
    return sharp(png).png({ palette: true, colors: 16, dither: 0 }).toBuffer();
}
