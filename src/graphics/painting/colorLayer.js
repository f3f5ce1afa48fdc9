import { intersectRects } from './rects';
import { drawFilteredImage, readRgba, recordPicture } from './skiaHelpers';

const TILE_SIZE = 256;

/**
 * The color of one page: a CPU surface, mirrored in a grid of immutable, reference-counted tile images.
 * The screen and the history share the tiles, so a change copies and uploads only the tiles that it touches.
 * A snapshot is an array with a tile, or null for a blank one, for each cell of the grid.
 */
export function createColorLayer(skia, bounds) {
    const { Skia, BlendMode, ClipOp } = skia;
    const surface = Skia.Surface.Make(bounds.width, bounds.height);
    const canvas = surface.getCanvas();
    const transparent = Skia.Color('transparent');
    const copyPaint = Skia.Paint();
    copyPaint.setBlendMode(BlendMode.Src);
    canvas.clear(transparent);

    const cells = createCells(bounds);
    const tiles = cells.map(() => null);
    let tileByteCount = 0;

    function retainTile(tile) {
        if (tile) {
            tile.referenceCount += 1;
        }
        return tile;
    }

    function releaseTile(tile) {
        if (!tile) {
            return;
        }
        tile.referenceCount -= 1;
        if (tile.referenceCount === 0) {
            tile.image.dispose();
            tileByteCount -= tile.byteCount;
        }
    }

    function replaceTile(cell, tile) {
        retainTile(tile);
        releaseTile(tiles[cell.index]);
        tiles[cell.index] = tile;
    }

    /** Resets `rect`, a part of `cell`, on the surface to its pixels in `snapshot`. */
    function revertRect(snapshot, cell, rect) {
        const tile = snapshot[cell.index];
        canvas.save();
        canvas.clipRect(rect, ClipOp.Intersect, false);
        if (tile) {
            canvas.drawImage(tile.image, cell.rect.x, cell.rect.y, copyPaint);
        } else {
            canvas.clear(transparent);
        }
        canvas.restore();
    }

    const findCells = (rect) => cells.filter((cell) => intersectRects(cell.rect, rect));
    const readPixels = (rect) => new Uint32Array(readRgba(skia, canvas, rect).buffer);

    return {
        bounds,
        canvas,
        findCells,
        revertRect,
        readPixels,
        readPixel: ({ x, y }) => Array.from(readRgba(skia, canvas, { x, y, width: 1, height: 1 })),

        /**
         * Copies `cell` from the surface into a new tile; call it after drawing on `canvas`.
         * `isWholeRegionFill` tells that the drawing left every region that had one color with one color.
         */
        updateTile(cell, { isWholeRegionFill = false } = {}) {
            const byteCount = cell.rect.width * cell.rect.height * 4;
            const hasUniformRegions = isWholeRegionFill && (tiles[cell.index]?.hasUniformRegions ?? true);
            const image = surface.makeImageSnapshot(cell.rect);
            tileByteCount += byteCount;
            replaceTile(cell, { image, byteCount, hasUniformRegions, referenceCount: 0 });
        },

        hasUniformRegions: (rect) => findCells(rect).every((cell) => tiles[cell.index]?.hasUniformRegions ?? true),
        hasColor: () => cells.some((cell) => tiles[cell.index] && readPixels(cell.rect).some((pixel) => pixel !== 0)),

        takeSnapshot: () => tiles.map(retainTile),
        releaseSnapshot: (snapshot) => snapshot.forEach(releaseTile),
        restoreSnapshot(snapshot) {
            for (const cell of cells.filter(({ index }) => tiles[index] !== snapshot[index])) {
                revertRect(snapshot, cell, cell.rect);
                replaceTile(cell, snapshot[cell.index]);
            }
        },
        /** The bytes of the current tiles and of every snapshot that has not been released. */
        getTileByteCount: () => tileByteCount,

        createImage: () => surface.makeImageSnapshot(),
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

function createCells(bounds) {
    const cells = [];
    for (let y = 0; y < bounds.height; y += TILE_SIZE) {
        for (let x = 0; x < bounds.width; x += TILE_SIZE) {
            const rect = intersectRects({ x, y, width: TILE_SIZE, height: TILE_SIZE }, bounds);
            cells.push({ index: cells.length, rect });
        }
    }
    return cells;
}
