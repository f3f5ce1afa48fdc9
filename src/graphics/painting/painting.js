import { createStore } from 'zustand/vanilla';
import { getDefaultOptions, TOOLS } from '../../utilities/canvas/canvasTools';
import { formatColor } from '../../utilities/canvas/shades';
import { getPageColors } from '../page/pageColors';
import { isInsideRect } from '../photo/rects';
import { createColorLayer } from './colorLayer';
import { beginFillOperation } from './fillOperation';
import { createFillRenderer } from './fillRenderer';
import { createHistory } from './history';
import { createLineLayer } from './lineLayer';
import { loadColorLayer } from './loadColorLayer';
import { beginStrokeOperation } from './strokeOperation';
import { createStrokeRenderer } from './strokeRenderer';
import { createTileStore } from './tileStore';

/**
 * An open page and everything that can be done to it. Points are in the pixels of its color layer. A long history
 * moves to `swapFile`, which the caller closes. Throws when `lineArt` or `colorLayerBytes` is damaged.
 */
export function createPainting(skia, { lineArt, isInverted = false, colorLayerBytes = null, swapFile, longEdge }) {
    const lineLayer = createLineLayer(skia, { lineArt, isInverted, longEdge });
    const { bounds, lineOverlap } = lineLayer;
    const tileStore = createTileStore(skia, { swapFile });
    const colorLayer = createColorLayer(skia, bounds, tileStore);
    if (colorLayerBytes) {
        loadColorLayer(skia, colorLayer, colorLayerBytes);
    }
    const history = createHistory(colorLayer, tileStore);
    const strokeRenderer = createStrokeRenderer(skia, colorLayer);
    const fillRenderer = createFillRenderer(skia, colorLayer, { lineOverlap, isInverted });
    // `revision` identifies the pixels: it is 0 for the page as opened, and undo brings an earlier value back.
    // Adding a point to a stroke does not update this store.
    const store = createStore(() => ({ revision: 0, canUndo: false, canRedo: false, isDrawing: false }));
    // `operation` has `addPoint(point)`, `finish()`, which returns whether a pixel changed, and optionally `flush()`
    // and `dispose()`. `baseSnapshot` is the layer before it.
    let activeStroke = null;

    function publishHistory() {
        store.setState({ revision: history.getStepId(), canUndo: history.canUndo(), canRedo: history.canRedo() });
    }

    /**
     * Starts one undo step with a brush or with Fill. `settings` is `{ tool, color }` and optionally `size`, `opacity`,
     * `variant`, `staysInLines`, `tapSlop` and `selection`, a polygon.
     */
    function beginStroke(settings, point, seed = Math.floor(Math.random() * 2 ** 32)) {
        cancelStroke();
        const baseSnapshot = colorLayer.takeSnapshot();
        const beginOperation = TOOLS[settings.tool].brush ? beginStrokeOperation : beginFillOperation;
        const context = { lineLayer, colorLayer, strokeRenderer, fillRenderer, baseSnapshot };
        const operation = beginOperation(context, { ...getDefaultOptions(settings.tool), ...settings, seed }, point);
        activeStroke = { operation, baseSnapshot };
        store.setState({ isDrawing: true });
    }

    function endStroke({ shouldKeep }) {
        if (!activeStroke) {
            return;
        }
        const { operation, baseSnapshot } = activeStroke;
        const isKept = shouldKeep && operation.finish();
        activeStroke = null;
        operation.dispose?.();
        if (!isKept) {
            colorLayer.restoreSnapshot(baseSnapshot);
        }
        colorLayer.releaseSnapshot(baseSnapshot);
        if (isKept) {
            history.addStep();
            publishHistory();
        }
        store.setState({ isDrawing: false });
    }

    const finishStroke = () => endStroke({ shouldKeep: true });
    const cancelStroke = () => endStroke({ shouldKeep: false });

    /** Returns the color that the page shows at `point`, ignoring lines and shading, or null off the page. */
    function pickColor(point) {
        if (!isInsideRect(bounds, point)) {
            return null;
        }
        const [red, green, blue, alpha] = colorLayer.readPixel({ x: Math.floor(point.x), y: Math.floor(point.y) });
        const paperLevel = isInverted ? 0 : 255 - alpha;
        return formatColor({ r: red + paperLevel, g: green + paperLevel, b: blue + paperLevel });
    }

    // A stroke in progress becomes a step first, so that Redo can bring it back.
    function moveInHistory(canMove, move) {
        finishStroke();
        if (canMove()) {
            move();
            publishHistory();
        }
    }

    return {
        bounds,
        paperColor: getPageColors(isInverted).paper,
        store,
        lineLayer,
        beginStroke,
        extendStroke: (point) => activeStroke?.operation.addPoint(point),
        finishStroke,
        cancelStroke,
        pickColor,
        undo: () => moveInHistory(history.canUndo, history.undo),
        redo: () => moveInHistory(history.canRedo, history.redo),
        hasColor: colorLayer.hasColor,
        /** The bytes of all tiles, as `{ memory, file }`. */
        getHistoryByteCounts: tileStore.getByteCounts,

        /** The color layer with the stroke in progress, as an SkPicture that the caller disposes of. */
        createColorPicture() {
            activeStroke?.operation.flush?.();
            return colorLayer.createPicture();
        },

        dispose() {
            cancelStroke();
            [history, strokeRenderer, fillRenderer, colorLayer, lineLayer].forEach((resource) => resource.dispose());
        },
    };
}
