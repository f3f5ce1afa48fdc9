import { createRandom } from '../../utilities/createRandom';
import { createPixelShader } from '../skiaHelpers';

// Flakes that face away from the light, and ever fewer that catch it. The two sizes differ to hide the repetition.
const DARK_FLAKES = {
    size: 320,
    layers: [
        { count: 1300, diameter: 7, opacity: 0.45 },
        { count: 520, diameter: 5.5, opacity: 1 },
    ],
    glintCount: 0,
};
const BRIGHT_FLAKES = {
    size: 600,
    layers: [
        { count: 2000, diameter: 6.5, opacity: 0.22 },
        { count: 750, diameter: 5.5, opacity: 0.6 },
        { count: 190, diameter: 6, opacity: 1 },
    ],
    glintCount: 14,
};
const MAX_GLINT_RADIUS = 28;

// Every page uses the same textures, 2 MB in all, so they are never disposed of.
let textures = null;

/** Returns `{ darkFlakes, brightFlakes }`: repeating shaders of white flakes on a transparent background. */
export function getGlitterTextures(skia) {
    textures ??= { darkFlakes: createTexture(skia, DARK_FLAKES), brightFlakes: createTexture(skia, BRIGHT_FLAKES) };
    return textures;
}

function createTexture(skia, { size, layers, glintCount }) {
    const { Skia, PointMode, StrokeCap, TileMode } = skia;
    const surface = Skia.Surface.Make(size, size);
    const canvas = surface.getCanvas();
    const paint = Skia.Paint();
    const getRandom = createRandom(size);
    const getCoordinate = (inset) => inset + getRandom() * (size - 2 * inset);
    const getPoint = (inset) => ({ x: getCoordinate(inset), y: getCoordinate(inset) });
    paint.setColor(Skia.Color('white'));
    paint.setStrokeCap(StrokeCap.Round);

    const glints = Array.from({ length: glintCount }, () =>
        formatGlintPath(getPoint(MAX_GLINT_RADIUS), MAX_GLINT_RADIUS * (0.4 + 0.6 * getRandom())),
    );
    const glintPath = Skia.Path.MakeFromSVGString(`M0 0${glints.join('')}`);
    canvas.drawPath(glintPath, paint);
    for (const { count, diameter, opacity } of layers) {
        const centers = Array.from({ length: count }, () => getPoint(-diameter / 2));
        paint.setAlphaf(opacity);
        paint.setStrokeWidth(diameter);
        canvas.drawPoints(PointMode.Points, centers, paint);
    }

    const image = surface.makeImageSnapshot();
    const shader = createPixelShader(skia, image, TileMode.Repeat);
    [glintPath, paint, image, surface].forEach((resource) => resource.dispose());
    return shader;
}

/** A star with four points. */
function formatGlintPath({ x, y }, radius) {
    const tips = [`${x} ${y - radius}`, `${x + radius} ${y}`, `${x} ${y + radius}`, `${x - radius} ${y}`];
    return `M${[...tips, tips[0]].join(`Q${x} ${y} `)}`;
}
