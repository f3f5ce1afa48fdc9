import { createRgbaImage, readRgba } from '../skiaHelpers';

export const TILE_SIZE = 256;
const SLOT_BYTE_COUNT = TILE_SIZE * TILE_SIZE * 4;
// Four A4 pages.
const DEFAULT_BYTE_BUDGET = 70e6;

/**
 * Immutable, reference-counted tile images. A tile that only the history needs is idle. Beyond `byteBudget`, the tiles
 * that have been idle the longest move to slots of `swapFile`, and their `image` is null until they are active again.
 */
export function createTileStore(skia, { swapFile, byteBudget = DEFAULT_BYTE_BUDGET }) {
    // Those that are in memory, in the order in which they became idle.
    const idleTiles = new Set();
    const freeOffsets = [];
    let fileByteCount = 0;
    let memoryByteCount = 0;

    function unloadTile(tile) {
        idleTiles.delete(tile);
        tile.image.dispose();
        tile.image = null;
        memoryByteCount -= tile.byteCount;
    }

    function writeTile(tile) {
        const { width, height, alphaType } = tile.image.getImageInfo();
        const offset = freeOffsets.at(-1) ?? fileByteCount;
        swapFile.write(offset, readRgba(skia, tile.image, { x: 0, y: 0, width, height }, alphaType));
        freeOffsets.pop();
        fileByteCount = Math.max(fileByteCount, offset + SLOT_BYTE_COUNT);
        tile.slot = { offset, width, height, alphaType };
    }

    function unloadIdleTiles(tiles) {
        for (const tile of tiles) {
            if (memoryByteCount <= byteBudget) {
                return;
            }
            if (!tile.slot) {
                writeTile(tile);
            }
            unloadTile(tile);
        }
    }

    return {
        createTile(image, properties) {
            const byteCount = image.width() * image.height() * 4;
            memoryByteCount += byteCount;
            return { ...properties, image, byteCount, slot: null, referenceCount: 0 };
        },

        retainTile(tile) {
            tile.referenceCount += 1;
        },

        releaseTile(tile) {
            tile.referenceCount -= 1;
            if (tile.referenceCount === 0 && tile.image) {
                unloadTile(tile);
            }
            if (tile.referenceCount === 0 && tile.slot) {
                freeOffsets.push(tile.slot.offset);
            }
        },

        activateTile(tile) {
            idleTiles.delete(tile);
            if (!tile.image) {
                tile.image = createRgbaImage(skia, swapFile.read(tile.slot.offset, tile.byteCount), tile.slot);
                memoryByteCount += tile.byteCount;
            }
        },
        deactivateTile: (tile) => idleTiles.add(tile),

        /** Brings the memory within the budget. Throws when `swapFile` cannot be written. */
        swapOut: () => unloadIdleTiles([...idleTiles]),
        /** Like `swapOut`, but unloads only tiles that the file already holds, so it is quick and cannot fail. */
        unloadWrittenTiles: () => unloadIdleTiles([...idleTiles].filter((tile) => tile.slot)),
        isOverBudget: () => memoryByteCount > byteBudget,
        getByteCounts: () => ({ memory: memoryByteCount, file: fileByteCount }),
    };
}
