/** At least the largest working size. */
const SURFACE_SIZE = 1024;

// One surface serves every pass of every photo. Each pass draws and takes its snapshot synchronously.
let sharedSurface = null;
const effectsBySource = new Map();

function getSurface({ Skia }) {
    sharedSurface ??= Skia.Surface.MakeOffscreen(SURFACE_SIZE, SURFACE_SIZE);
    if (!sharedSurface) {
        throw new Error(`Cannot create an offscreen surface: size=${SURFACE_SIZE}`);
    }
    return sharedSurface;
}

function getEffect({ Skia }, source) {
    if (!effectsBySource.has(source)) {
        effectsBySource.set(source, Skia.RuntimeEffect.Make(source));
    }
    return effectsBySource.get(source);
}

export function getImageSize(image) {
    return { width: image.width(), height: image.height() };
}

export function scaleSize({ width, height }, scale) {
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Runs image passes on the GPU. The renderer owns the images that it returns, until `releaseImages()`. */
export function createRenderer(skia) {
    const { Skia, AlphaType, BlendMode, ClipOp, ColorType, FilterMode, MipmapMode, TileMode } = skia;
    const images = [];
    const createRect = ({ width, height }) => Skia.XYWHRect(0, 0, width, height);

    /** Calls `draw(canvas, paint)`, which must cover `size` with opaque pixels, and returns them as an image. */
    function renderImage(size, draw) {
        const surface = getSurface(skia);
        const canvas = surface.getCanvas();
        const paint = Skia.Paint();
        paint.setAntiAlias(false);
        paint.setBlendMode(BlendMode.Src);
        canvas.save();
        try {
            canvas.clipRect(createRect(size), ClipOp.Intersect, false);
            draw(canvas, paint);
        } finally {
            canvas.restore();
            paint.dispose();
        }
        const image = surface.makeImageSnapshot(createRect(size));
        images.push(image);
        return image;
    }

    /** Resamples a rectangle of `image` bilinearly onto white, so the result is opaque. */
    function cropImage(image, { x, y, width, height }, size) {
        return renderImage(size, (canvas) => {
            const source = Skia.XYWHRect(x, y, width, height);
            canvas.clear(Skia.Color('white'));
            canvas.drawImageRectOptions(image, source, createRect(size), FilterMode.Linear, MipmapMode.None);
        });
    }

    function blurImage(image, sigma) {
        return renderImage(getImageSize(image), (canvas, paint) => {
            const imageFilter = Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp);
            paint.setImageFilter(imageFilter);
            canvas.drawImage(image, 0, 0, paint);
            imageFilter.dispose();
        });
    }

    function createInputShader(image, size, filterMode) {
        const matrix = Skia.Matrix().scale(size.width / image.width(), size.height / image.height());
        return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filterMode, MipmapMode.None, matrix);
    }

    /** `inputs` are the shader's children in order. Each is stretched to `size`, the size of the result. */
    function runShader(source, inputs, { uniforms = [], size = getImageSize(inputs[0]), isInterpolated = false } = {}) {
        const filterMode = isInterpolated ? FilterMode.Linear : FilterMode.Nearest;
        return renderImage(size, (canvas, paint) => {
            const children = inputs.map((image) => createInputShader(image, size, filterMode));
            const shader = getEffect(skia, source).makeShaderWithChildren(uniforms, children);
            paint.setShader(shader);
            canvas.drawPaint(paint);
            [shader, ...children].forEach((resource) => resource.dispose());
        });
    }

    /** Returns a pixel map: `{ width, height, data }` with four bytes (RGBA) per pixel. */
    function readPixelMap(image) {
        // Submits the pending passes and makes their GPU context current; an on-screen canvas may have drawn since.
        getSurface(skia).flush();
        const size = getImageSize(image);
        const data = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul });
        // Every pass is opaque. A GPU that refused its work, as on iOS in the background, leaves transparent pixels.
        if (data?.[3] !== 255) {
            throw new Error(`Cannot read pixels: width=${size.width}, height=${size.height}`);
        }
        return { ...size, data };
    }

    return {
        skia,
        renderImage,
        cropImage,
        resizeImage: (image, size) => cropImage(image, { x: 0, y: 0, ...getImageSize(image) }, size),
        runShader,
        readPixelMap,
        blurImage,
        releaseImages: () => images.splice(0).forEach((image) => image.dispose()),
    };
}
