import { getHeight, getWidth, insetBounds } from '../drawing/rectangles';
import { drawLettering } from '../lettering';
import { RASTER_LONG_EDGE } from '../page/pageSize';
import { extendShoulders } from './extendShoulders';
import { BLEED, fitSubject } from './fitSubject';
import { loadSpacing } from './loadScene';
import { getFrameBounds, PAGE_MARGIN, PAGE_SIZES } from './pageStyle';

// Distances are in page units.
const PLAIN_PADDING = 80;
const PLAIN_SPACING = { padding: { side: PLAIN_PADDING, top: PLAIN_PADDING, bottom: PLAIN_PADDING } };
const TITLE_PADDING = { side: 90, top: 90 };
const TITLE_GAP = 130;
const TITLE_STYLES = {
    portrait: { height: 460, maxCapHeight: 290, maxLineCount: 3 },
    landscape: { height: 310, maxCapHeight: 230, maxLineCount: 2 },
};
/**
 * A page turns to landscape if that enlarges its subject by this factor. One that the photo's lower edge cuts stands on
 * the frame, and looks better with space on both sides than with all of it above.
 */
const MIN_LANDSCAPE_GAINS = { standing: 0.9, other: 1.06 };

function drawTitle(text, frame, { titlePadding = TITLE_PADDING }, orientation) {
    const { height, ...options } = TITLE_STYLES[orientation];
    const area = insetBounds(frame, titlePadding.side, titlePadding.top);
    return drawLettering(text, { ...area, bottom: area.top + height }, options);
}

function layOutPlainPage(subject, size) {
    const frame = getFrameBounds(size);
    const { placement, viewport } = fitSubject(subject, { frame, area: insetBounds(frame, PLAIN_PADDING) });
    return { subject, size, frame: viewport, viewport, placement, isInset: false };
}

function fitUnderTitle(subject, frame, { padding, isGrounded }, title) {
    const area = {
        ...insetBounds(frame, padding.side),
        top: Math.max(frame.top + padding.top, title ? title.bounds.bottom + TITLE_GAP : 0),
        bottom: frame.bottom - padding.bottom,
    };
    const fit = fitSubject(subject, { frame, area, isGrounded });
    // Cut edges that cannot end at the page's frame get a frame of their own, like a picture on a wall.
    const isInset = subject.cutEdges.top || getWidth(fit.viewport) < getWidth(frame) - 1;
    const { placement, viewport } = isInset
        ? fitSubject(subject, { frame: area, area: insetBounds(area, PLAIN_PADDING) })
        : fit;
    return { subject, viewport, placement, isInset };
}

function layOutDecoratedPage(subject, orientation, { sceneId, text }) {
    const size = PAGE_SIZES[orientation];
    const frame = getFrameBounds(size);
    const spacing = sceneId ? loadSpacing(sceneId, orientation) : PLAIN_SPACING;
    const title = drawTitle(text, frame, spacing, orientation);
    const fit = fitUnderTitle(subject, frame, spacing, title);
    const bestFit = fit.isInset ? fitUnderTitle(extendShoulders(subject), frame, spacing, title) : fit;
    return { ...bestFit, size, frame, sceneId, orientation, title };
}

/** Returns the size of a page that holds `bounds` with an equal margin on every side. */
function getPhotoPageSize(bounds) {
    const border = 2 * (PAGE_MARGIN - BLEED);
    const [width, height] = [getWidth(bounds), getHeight(bounds)];
    const scale = (RASTER_LONG_EDGE - border) / Math.max(width, height);
    return { width: Math.round(width * scale + border), height: Math.round(height * scale + border) };
}

/** Returns the side of a square with the area of the subject's bounds on the page, without its trimmed shoulders. */
function measureSubject({ subject: { bounds }, viewport, placement: { scale } }) {
    return Math.sqrt(Math.min(getWidth(viewport), scale * getWidth(bounds)) * scale * getHeight(bounds));
}

/**
 * Returns the Layout `{ subject, size, frame, viewport, placement, isInset }`. The subject is clipped to the bounds
 * `viewport`, which equal `frame` unless `isInset`. A page with a scene or lettering also has `sceneId`,
 * `orientation` and `title`, the result of drawLettering.
 */
export function layOutPage(subject, { sceneId, text, orientation }) {
    const isPlain = !sceneId && !text;
    if (isPlain && subject.hasBackground && !orientation) {
        return layOutPlainPage(subject, getPhotoPageSize(subject.bounds));
    }
    const layOut = (name) =>
        isPlain ? layOutPlainPage(subject, PAGE_SIZES[name]) : layOutDecoratedPage(subject, name, { sceneId, text });
    if (orientation) {
        return layOut(orientation);
    }
    const [portrait, landscape] = ['portrait', 'landscape'].map(layOut);
    const { left, top, right, bottom } = subject.cutEdges;
    const isStanding = isPlain && bottom && !top && !left && !right;
    return measureSubject(landscape) > MIN_LANDSCAPE_GAINS[isStanding ? 'standing' : 'other'] * measureSubject(portrait)
        ? landscape
        : portrait;
}
