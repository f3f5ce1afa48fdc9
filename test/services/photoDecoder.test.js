// The stand-ins follow the native sources of expo-image and expo-image-manipulator. In place of pixels, a bitmap
// holds the part of the photo that it shows, and a saved file is that bitmap as JSON.
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { createPhotoDecoder } from '../../src/services/photoDecoder';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PHOTO = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg', width: 4000, height: 3000 };
const retainedObjects = new Set();
const savedFile = new File(Paths.cache, 'manipulated');
const writeFile = jest.fn((content) => savedFile.write(content));

function createSharedObject(members) {
    const sharedObject = { ...members, release: () => retainedObjects.delete(sharedObject) };
    retainedObjects.add(sharedObject);
    return sharedObject;
}

function createImageRef(bitmap) {
    async function saveAsync({ format }) {
        writeFile(JSON.stringify({ ...bitmap, format }));
        return { uri: savedFile.uri };
    }
    return createSharedObject({ width: bitmap.width, height: bitmap.height, saveAsync });
}

function createContext({ width: decodedWidth, height: decodedHeight }) {
    let bitmap = { decodedWidth, x: 0, y: 0, width: decodedWidth, height: decodedHeight };
    return createSharedObject({
        crop({ originX: x, originY: y, width, height }) {
            if (width < 1 || height < 1 || x + width > bitmap.width || y + height > bitmap.height) {
                throw new Error('Invalid crop options');
            }
            bitmap = { ...bitmap, x, y, width, height };
        },
        resize({ width, height }) {
            const ratio = bitmap.width / bitmap.height;
            bitmap = {
                ...bitmap,
                width: width ?? Math.trunc(height * ratio),
                height: height ?? Math.trunc(width / ratio),
            };
        },
        renderAsync: async () => createImageRef(bitmap),
    });
}

async function decodePhoto(photo, longEdge, crop) {
    Image.loadAsync.mockImplementation(async (source, { maxWidth, maxHeight }) => {
        const scale = Math.min(1, maxWidth / photo.width, maxHeight / photo.height);
        return createSharedObject({ width: Math.round(scale * photo.width), height: Math.round(scale * photo.height) });
    });
    ImageManipulator.manipulate.mockImplementation(createContext);
    return JSON.parse(Buffer.from(await createPhotoDecoder().downsamplePhoto(photo, longEdge, crop)));
}

test('reduces a whole photo while it decodes', async () => {
    expect(await decodePhoto(PHOTO, 2480)).toMatchObject({ decodedWidth: 2480, width: 2480, height: 1860 });
});

test('cuts a small crop from the full resolution', async () => {
    const crop = { left: 0.5, top: 0.5, right: 0.625, bottom: 0.7 };

    expect(await decodePhoto(PHOTO, 1600, crop)).toMatchObject({ x: 2000, y: 1500, width: 500, height: 600 });
});

test('reduces a large crop to the long edge', async () => {
    const crop = { left: 0, top: 0, right: 1, bottom: 0.5 };

    expect(await decodePhoto(PHOTO, 1600, crop)).toMatchObject({ width: 1600, height: 600 });
});

test('decodes a 200-megapixel photo at no more than 5000 px', async () => {
    const crop = { left: 0, top: 0, right: 0.05, bottom: 0.05 };

    expect(await decodePhoto({ ...PHOTO, width: 16320, height: 12240 }, 1600, crop)).toMatchObject({
        decodedWidth: 5000,
    });
});

test('keeps one pixel of a crop that is thinner, at the photo’s corner', async () => {
    const crop = { left: 0.99999, top: 0.99999, right: 1, bottom: 1 };

    expect(await decodePhoto(PHOTO, 1600, crop)).toMatchObject({ x: 3999, y: 2999, width: 1, height: 1 });
});

test.each([
    ['image/heic', 'jpeg'],
    ['image/png', 'png'],
    [undefined, 'png'],
])('saves %s as %s', async (mimeType, format) => {
    expect(await decodePhoto({ ...PHOTO, mimeType }, 2480)).toMatchObject({ format });
});

test('leaves no file behind', async () => {
    await decodePhoto(PHOTO, 2480);

    expect(savedFile.exists).toBe(false);
});

test('releases its bitmaps when saving fails', async () => {
    writeFile.mockImplementationOnce(() => {
        throw new Error('No space left');
    });

    await expect(decodePhoto(PHOTO, 2480)).rejects.toThrow('No space left');
    expect(retainedObjects.size).toBe(0);
});
