import { getHeight, getWidth, insetBounds } from '../drawing/rectangles';
import { drawLettering } from '../lettering';
import { RASTER_LONG_EDGE } from '../page/pageSize';
import { BLEED, fitSubject } from './fitSubject';
import { getFrameBounds, PAGE_MARGIN, PAGE_SIZES } from './pageStyle';

// Distances are in page units.
const PLAIN_PADDING = 80;
const PLAIN_STAGE = { padding: { side: PLAIN_PADDING, top: PLAIN_PADDING, bottom: PLAIN_PADDING } };
const LETTERING_PADDING = 105;
const LETTERING_STYLES = {
    portrait: { height: 460, maxCapHeight: 290, maxLineCount: 3 },
    landscape: { height: 310, maxCapHeight: 230, maxLineCount: 2 },
};
/** A page turns to landscape only if that shows the subject larger by this factor. */
const MIN_LANDSCAPE_GAIN = 1.1;

function drawTitle(text, frame, orientation) {
    const { height, ...options } = LETTERING_STYLES[orientation];
    const area = insetBounds(frame, LETTERING_PADDING);
    return drawLettering(text, { ...area, bottom: area.top + height }, options);
}

function layOutPlainPage(subject, size) {
    const frame = getFrameBounds(size);
    const { placement, viewport } = fitSubject(subject, { frame, area: insetBounds(frame, PLAIN_PADDING) });
    return { size, frame: viewport, viewport, placement, isInset: false, stage: null, title: null };
}

function layOutDecoratedPage(subject, orientation, { scene, text }) {
    const size = PAGE_SIZES[orientation];
    const frame = getFrameBounds(size);
    const stage = scene?.[orientation] ?? null;
    const title = drawTitle(text, frame, orientation);
    const { padding, isGrounded } = stage ?? PLAIN_STAGE;
    const area = {
        ...insetBounds(frame, padding.side),
        top: Math.max(frame.top + padding.top, title ? title.bounds.bottom + LETTERING_PADDING : 0),
        bottom: frame.bottom - padding.bottom,
    };
    const fit = fitSubject(subject, { frame, area, isGrounded });
    // Cut edges that cannot end at the page's frame get a frame of their own, like a picture on a wall.
    const isInset = subject.cutEdges.top || getWidth(fit.viewport) < getWidth(frame) - 1;
    const { placement, viewport } = isInset
        ? fitSubject(subject, { frame: area, area: insetBounds(area, PLAIN_PADDING) })
        : fit;
    return { size, frame, viewport, placement, isInset, stage, title };
}

function chooseOrientation(subject) {
    const getScale = (size) => layOutPlainPage(subject, size).placement.scale;
    const landscapeGain = getScale(PAGE_SIZES.landscape) / getScale(PAGE_SIZES.portrait);
    return landscapeGain > MIN_LANDSCAPE_GAIN ? 'landscape' : 'portrait';
}

/** Returns the size of a page that holds `bounds` with an equal margin on every side. */
function getPhotoPageSize(bounds) {
    const border = 2 * (PAGE_MARGIN - BLEED);
    const [width, height] = [getWidth(bounds), getHeight(bounds)];
    const scale = (RASTER_LONG_EDGE - border) / Math.max(width, height);
    return { width: Math.round(width * scale + border), height: Math.round(height * scale + border) };
}

/**
 * Returns the Layout `{ size, frame, viewport, placement, isInset, stage, title }`. The subject is clipped to the
 * bounds `viewport`, which equal `frame` unless `isInset`. `stage` is the scene in the page's orientation, and `title`
 * is the result of drawLettering; either may be null.
 */
export function layOutPage(subject, { scene, text, orientation }) {
    const bestOrientation = orientation ?? chooseOrientation(subject);
    if (!scene && !text) {
        const hasOwnSize = subject.hasBackground && !orientation;
        return layOutPlainPage(subject, hasOwnSize ? getPhotoPageSize(subject.bounds) : PAGE_SIZES[bestOrientation]);
    }
    const layout = layOutDecoratedPage(subject, bestOrientation, { scene, text });
    if (layout.isInset && !orientation && bestOrientation === 'landscape') {
        // A subject that is too narrow to span a landscape page may still span a portrait one.
        const portraitLayout = layOutDecoratedPage(subject, 'portrait', { scene, text });
        return portraitLayout.isInset ? layout : portraitLayout;
    }
    return layout;
}
