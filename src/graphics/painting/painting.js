import { colord } from 'colord';
import { createStore } from 'zustand/vanilla';
import { getPageColors } from '../page/pageColors';
import { renderPage, THUMBNAIL_LONG_EDGE } from '../page/renderPage';
import { BRUSHES, getBrushDiameter } from './brushes';
import { isInsideSelection } from './clipping';
import { createColorLayer } from './colorLayer';
import { drawFill } from './fill';
import { createHistory } from './history';
import { createLineLayer } from './lineLayer';
import { loadColorLayer } from './loadColorLayer';
import { createStrokeRenderer } from './strokeRenderer';

/**
 * An open page and everything that can be done to it. Points are in the pixels of its color layer.
 * `settings` is `{ tool, color, size, staysInLines, selection }`, where `selection` is a polygon or null.
 * Throws when `lineArt` or `colorLayerBytes` is damaged.
 */
export function createPainting(skia, { lineArt, isInverted = false, colorLayerBytes = null, longEdge }) {
    const lineLayer = createLineLayer(skia, { lineArt, isInverted, longEdge });
    const { bounds, lineOverlap } = lineLayer;
    const colorLayer = createColorLayer(skia, bounds);
    if (colorLayerBytes) {
        loadColorLayer(skia, colorLayer, colorLayerBytes);
    }
    const history = createHistory(colorLayer);
    const strokeRenderer = createStrokeRenderer(skia, colorLayer);
    const paperColor = getPageColors(isInverted).paper;
    // `revision` counts the completed changes. Adding a point to a stroke does not update this store.
    const store = createStore(() => ({ revision: 0, canUndo: false, canRedo: false, isDrawing: false }));
    let activeStroke = null;

    const isOnPage = ({ x, y }) => x >= 0 && y >= 0 && x < bounds.width && y < bounds.height;

    function publishChange() {
        const revision = store.getState().revision + 1;
        store.setState({ revision, canUndo: history.canUndo(), canRedo: history.canRedo() });
    }

    function beginStroke(settings, point, seed = Math.floor(Math.random() * 2 ** 32)) {
        cancelStroke();
        const { tool, color, staysInLines, selection } = settings;
        const brush = BRUSHES[tool];
        const region = staysInLines ? lineLayer.findRegion(point)?.region : null;
        if (staysInLines && !region) {
            return;
        }
        const diameter = getBrushDiameter(brush, settings.size);
        const stroke = { brush, color, diameter, seed, region, lineOverlap, selection };
        activeStroke = { stroke, points: [], rendering: strokeRenderer.beginStroke(stroke) };
        extendStroke(point);
        store.setState({ isDrawing: true });
    }

    function extendStroke(point) {
        activeStroke?.points.push(point);
        activeStroke?.rendering.addPoint(point);
    }

    function finishStroke() {
        if (activeStroke?.rendering.finish()) {
            const { stroke, points } = activeStroke;
            history.addStep(() => strokeRenderer.drawStroke(stroke, points));
            publishChange();
        }
        clearActiveStroke();
    }

    function cancelStroke() {
        activeStroke?.rendering.cancel();
        clearActiveStroke();
    }

    function clearActiveStroke() {
        if (activeStroke) {
            activeStroke = null;
            store.setState({ isDrawing: false });
        }
    }

    function fillAt({ color, selection }, point) {
        const isFillable = isOnPage(point) && (!selection || isInsideSelection(skia, selection, point));
        const target = isFillable && lineLayer.findRegion(point);
        if (!target || isOpaqueColor(colorLayer.readPixel(target.seed), color)) {
            return;
        }
        const applyFill = () => drawFill(skia, colorLayer, { ...target, color, lineOverlap, selection });
        applyFill();
        history.addStep(applyFill);
        publishChange();
    }

    /** Returns the color that the page shows at `point`, ignoring the lines, or null off the page. */
    function pickColor(point) {
        if (!isOnPage(point)) {
            return null;
        }
        const [red, green, blue, alpha] = colorLayer.readPixel({ x: Math.floor(point.x), y: Math.floor(point.y) });
        const paperLevel = isInverted ? 0 : 255 - alpha;
        return colord({ r: red + paperLevel, g: green + paperLevel, b: blue + paperLevel })
            .toHex()
            .toUpperCase();
    }

    function moveInHistory(canMove, move) {
        cancelStroke();
        if (canMove()) {
            move();
            publishChange();
        }
    }

    return {
        bounds,
        paperColor,
        store,
        lineLayer,
        beginStroke,
        extendStroke,
        finishStroke,
        cancelStroke,
        fillAt,
        pickColor,
        undo: () => moveInHistory(history.canUndo, history.undo),
        redo: () => moveInHistory(history.canRedo, history.redo),
        hasColor: colorLayer.hasColor,
        getHistoryByteCount: colorLayer.getTileByteCount,

        /** The color layer with the stroke in progress, as an SkPicture that the caller disposes of. */
        createColorPicture() {
            activeStroke?.rendering.flush();
            return colorLayer.createPicture();
        },

        /** The two SkImages that a save stores. The caller disposes of them. */
        createSaveImages() {
            const image = colorLayer.createImage();
            const artwork = { lineArt, isInverted, colorLayer: image };
            const thumbnailOptions = { longEdge: THUMBNAIL_LONG_EDGE, lineImage: lineLayer.thumbnailImage };
            return { colorLayer: image, thumbnail: renderPage(skia, artwork, thumbnailOptions) };
        },

        dispose() {
            cancelStroke();
            [history, strokeRenderer, colorLayer, lineLayer].forEach((resource) => resource.dispose());
        },
    };
}

function isOpaqueColor([r, g, b, alpha], color) {
    return alpha === 255 && colord({ r, g, b }).isEqual(color);
}
