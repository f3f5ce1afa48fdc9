import { DEFAULT_FRAMING, isCropped } from '../../utilities/create/framing';
import { storedRecipeSchema } from '../../utilities/create/storedRecipeSchema';
import { getRasterSize } from '../page/pageSize';
import { cropPhoto } from '../photo/cropPhoto';
import { renderView } from '../photo/layers';
import { drawPhotoView } from './drawViews';
import { mapEdit } from './editAnchors';
import { composeTransforms, getFramedView, getPhotoSize, invertTransform } from './photoTransform';

const JPEG_QUALITY = 85;

// The JPEG is encoded from pixels, so it holds none of the file's metadata.
function encodeFramedImage(skia, image, framing) {
    const { size, transform } = getFramedView(getPhotoSize(image), framing);
    const view = { rect: { x: 0, y: 0, ...size }, size: getRasterSize(size, Math.max(image.width(), image.height())) };
    const opaqueImage = renderView(skia, view, (canvas) =>
        drawPhotoView(skia, canvas, { size, photo: { image, transform } }),
    );
    const bytes = opaqueImage.encodeToBytes(skia.ImageFormat.JPEG, JPEG_QUALITY);
    opaqueImage.dispose();
    return bytes;
}

/** Resolves to the JPEG bytes of what `framing` shows of `photo`. */
export async function encodePhoto(skia, photo, framing) {
    if (!isCropped(framing)) {
        return encodeFramedImage(skia, photo.image, framing);
    }
    const croppedImage = await cropPhoto(skia, photo, framing);
    const bytes = encodeFramedImage(skia, croppedImage, DEFAULT_FRAMING);
    croppedImage.dispose();
    return bytes;
}

/**
 * Resolves to the `{ photo, recipe }` that are stored with a page. The photo is stored turned and cropped, so that a
 * small crop keeps its resolution, and the recipe is converted to the units of that photo.
 */
export async function encodeSource(skia, photo, { recipe, layout }) {
    const { transform } = getFramedView(getPhotoSize(photo.image), recipe.framing);
    return {
        photo: await encodePhoto(skia, photo, recipe.framing),
        recipe: storedRecipeSchema.parse({
            ...recipe,
            schemaVersion: 1,
            edits: recipe.edits.map((edit) => (edit.decorationKey === null ? mapEdit(edit, transform) : edit)),
            layout: { ...layout, photoTransform: composeTransforms(invertTransform(transform), layout.photoTransform) },
        }),
    };
}
