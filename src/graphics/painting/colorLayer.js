import { findOverlap } from '../photo/rects';
import { drawFilteredImage, readRgba, recordPicture } from '../skiaHelpers';
import { TILE_SIZE } from './tileStore';

/**
 * The color of one page, as a grid of tiles from `tileStore`. The screen, saves and the history share the tiles, so a
 * change copies and uploads only those that it touches. A snapshot is an array with a tile, or null for a blank one,
 * for each cell of the grid.
 *
 * To change a cell, call `prepareCell`, draw on `canvas` and call `updateTile`. Opening and undo never touch `canvas`.
 */
export function createColorLayer(skia, bounds, tileStore) {
    const { Skia, BlendMode, ClipOp } = skia;
    const surface = Skia.Surface.Make(bounds.width, bounds.height);
    const canvas = surface.getCanvas();
    const copyPaint = Skia.Paint();
    copyPaint.setBlendMode(BlendMode.Src);

    const cells = createCells(bounds);
    const tiles = cells.map(() => null);
    // The tile whose pixels the surface holds in each cell.
    const surfaceTiles = [...tiles];

    const findCells = (rect) => cells.filter((cell) => findOverlap(cell.rect, rect));
    const readTile = ({ index, rect }) => readRgba(skia, tiles[index].image, { ...rect, x: 0, y: 0 });

    function replaceTile({ index }, tile) {
        if (tile) {
            tileStore.activateTile(tile);
            tileStore.retainTile(tile);
        }
        if (tiles[index]) {
            tileStore.deactivateTile(tiles[index]);
            tileStore.releaseTile(tiles[index]);
        }
        tiles[index] = tile;
    }

    /** Resets `rect`, a part of `cell`, on the surface to its pixels in `snapshot`. */
    function revertRect(snapshot, cell, rect) {
        const tile = snapshot[cell.index];
        canvas.save();
        canvas.clipRect(rect, ClipOp.Intersect, false);
        if (tile) {
            canvas.drawImage(tile.image, cell.rect.x, cell.rect.y, copyPaint);
        } else {
            canvas.clear(Skia.Color('transparent'));
        }
        canvas.restore();
    }

    /** Copies the tile of `cell` to the surface, unless it is there. `canvas` must have no clip. */
    function prepareCell(cell) {
        if (surfaceTiles[cell.index] !== tiles[cell.index]) {
            revertRect(tiles, cell, cell.rect);
            surfaceTiles[cell.index] = tiles[cell.index];
        }
    }

    return {
        bounds,
        canvas,
        findCells,
        prepareCell,
        revertRect,

        /** `isWholeRegionFill` tells that the drawing covered one whole region and nothing else. */
        updateTile(cell, { isWholeRegionFill = false } = {}) {
            const hasOnlyFills = isWholeRegionFill && (tiles[cell.index]?.hasOnlyFills ?? true);
            replaceTile(cell, tileStore.createTile(surface.makeImageSnapshot(cell.rect), { hasOnlyFills }));
            surfaceTiles[cell.index] = tiles[cell.index];
        },
        /** Takes ownership of `image`, which has the size of `cell`. */
        setTileImage: (cell, image) => replaceTile(cell, tileStore.createTile(image, { hasOnlyFills: false })),
        /** Copies prepared cells into an SkImage that the caller disposes of. */
        createImage: (rect) => surface.makeImageSnapshot(rect),
        /** Native Skia premultiplies the pixels of a surface, and CanvasKit does not. */
        getAlphaType() {
            const image = surface.makeImageSnapshot({ x: 0, y: 0, width: 1, height: 1 });
            const { alphaType } = image.getImageInfo();
            image.dispose();
            return alphaType;
        },

        /** Returns one premultiplied 32-bit value for each pixel of `rect`. */
        readPixels(rect) {
            findCells(rect).forEach(prepareCell);
            return new Uint32Array(readRgba(skia, canvas, rect).buffer);
        },
        readPixel({ x, y }) {
            const [{ index, rect }] = findCells({ x, y, width: 1, height: 1 });
            const pixelRect = { x: x - rect.x, y: y - rect.y, width: 1, height: 1 };
            return tiles[index] ? Array.from(readRgba(skia, tiles[index].image, pixelRect)) : [0, 0, 0, 0];
        },
        hasOnlyFills: (rect) => findCells(rect).every((cell) => tiles[cell.index]?.hasOnlyFills ?? true),
        hasColor: () => cells.some((cell) => tiles[cell.index] && hasVisiblePixel(readTile(cell))),

        takeSnapshot() {
            tiles.filter(Boolean).forEach(tileStore.retainTile);
            return [...tiles];
        },
        releaseSnapshot: (snapshot) => snapshot.filter(Boolean).forEach(tileStore.releaseTile),
        restoreSnapshot(snapshot) {
            for (const cell of cells.filter(({ index }) => tiles[index] !== snapshot[index])) {
                replaceTile(cell, snapshot[cell.index]);
            }
        },

        createPicture: () =>
            recordPicture(skia, (pictureCanvas) => {
                for (const { index, rect } of cells.filter((cell) => tiles[cell.index])) {
                    drawFilteredImage(skia, pictureCanvas, tiles[index].image, rect);
                }
            }),

        dispose() {
            cells.forEach((cell) => replaceTile(cell, null));
            copyPaint.dispose();
            surface.dispose();
        },
    };
}

function hasVisiblePixel(bytes) {
    return new Uint32Array(bytes.buffer).some((pixel) => pixel !== 0);
}

function createCells(bounds) {
    const cells = [];
    for (let y = 0; y < bounds.height; y += TILE_SIZE) {
        for (let x = 0; x < bounds.width; x += TILE_SIZE) {
            const rect = findOverlap({ x, y, width: TILE_SIZE, height: TILE_SIZE }, bounds);
            cells.push({ index: cells.length, rect });
        }
    }
    return cells;
}
