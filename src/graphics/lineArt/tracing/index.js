// A photo of a line drawing keeps its own lines: each becomes one filled shape of its own width.
import { getSignedArea, simplifyCurve } from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { traceContours } from '../../drawing/traceContours';
import { getRasterSize } from '../../page/pageSize';
import { getImageSize, scaleSize } from '../pixels/renderer';

const MAX_LONG_EDGE = 1024;
const MAX_ENLARGEMENT = 2;
/** The light on the paper is smooth, so it is measured at this scale. */
const PAPER_SCALE = 0.25;
/** Removes the paper's grain, and widens a hairline enough to bound a fill, in pixels. */
const LINE_SIGMA = 1.1;
const SIMPLIFY_TOLERANCE = 0.15;
const HALF_DARKNESS_LEVEL = 128;
/** Specks and pinholes smaller than this are dropped at the Standard preset, in square picture units. */
const MIN_SHAPE_AREA = 120;
/** A style's outline width at which the lines keep their own width. */
const NEUTRAL_OUTLINE_WIDTH = 13;

/** The brightest (`polarity` 1) or darkest (-1) color along a line through each pixel. */
const EXTREME_SHADER = `
uniform shader image;
uniform float2 direction;
uniform float2 size;
uniform float polarity;
const int RADIUS = 7;

half4 main(float2 point) {
    // A window that is cut off on one side would take a shadow at the border for a line.
    float reach = dot(direction, min(point, size - point) - 0.5);
    float3 extreme = float3(-1);
    for (int offset = -RADIUS; offset <= RADIUS; offset++) {
        extreme = max(extreme, polarity * image.eval(point + clamp(float(offset), -reach, reach) * direction).rgb);
    }
    return half4(polarity * extreme, 1);
}`;

const DARKNESS_SHADER = `
uniform shader photo;
uniform shader paper;
// A solid black area hides its paper, which is taken to be at least this bright.
const float MIN_PAPER_LEVEL = 0.2;

half4 main(float2 point) {
    float3 reflectance = photo.eval(point).rgb / max(paper.eval(point).rgb, MIN_PAPER_LEVEL);
    return half4(saturate(1 - dot(reflectance, float3(1.0 / 3))), 0, 0, 1);
}`;

/** Darkness as a share of the darkest pixel nearby, so that pencil and ink lines both end at half their own depth. */
const COVERAGE_SHADER = `
uniform shader darkness;
const float MIN_LINE_DARKNESS = 0.16;
const float REACH = 1.6;

half4 main(float2 point) {
    float peak = MIN_LINE_DARKNESS;
    for (int y = -1; y <= 1; y++) {
        for (int x = -1; x <= 1; x++) {
            peak = max(peak, darkness.eval(point + REACH * float2(x, y)).r);
        }
    }
    return half4(darkness.eval(point).r / peak, 0, 0, 1);
}`;

/** A morphological closing, which removes the lines and keeps the edge of a shadow in its place. */
function estimatePaper(renderer, photo) {
    const { width, height } = scaleSize(getImageSize(photo), PAPER_SCALE);
    let paper = renderer.resizeImage(photo, { width, height });
    for (const polarity of [1, -1]) {
        paper = renderer.runShader(EXTREME_SHADER, [paper], { uniforms: [1, 0, width, height, polarity] });
        paper = renderer.runShader(EXTREME_SHADER, [paper], { uniforms: [0, 1, width, height, polarity] });
    }
    return paper;
}

/** Returns the contours of the lines in `picture`, or null if it is not a drawing. */
export function measureDrawing(picture, renderer) {
    if (!picture.isDrawing) {
        return null;
    }
    const { width, height } = getImageSize(picture.image);
    const size = getRasterSize(picture, Math.min(MAX_LONG_EDGE, MAX_ENLARGEMENT * Math.max(width, height)));
    const photo = renderer.blurImage(renderer.resizeImage(picture.image, size), LINE_SIGMA);
    const darkness = renderer.runShader(DARKNESS_SHADER, [photo, estimatePaper(renderer, photo)], {
        isInterpolated: true,
    });
    const coverage = renderer.readPixelMap(renderer.runShader(COVERAGE_SHADER, [darkness]));
    const placement = { scale: picture.width / size.width, x: 0, y: 0 };
    return traceContours(coverage, HALF_DARKNESS_LEVEL).map((contour) =>
        transformPoints(simplifyCurve(contour, SIMPLIFY_TOLERANCE), placement),
    );
}

/** Returns the ink of a measured drawing. A bolder style adds a rim to each line. */
export function drawTracing(contours, { simplicity, widths }) {
    const shapes = contours.filter((contour) => Math.abs(getSignedArea(contour)) >= MIN_SHAPE_AREA * 2 ** simplicity);
    const rimWidth = widths.outline - NEUTRAL_OUTLINE_WIDTH;
    return {
        strokes: rimWidth >= 1 ? shapes.map((points) => ({ points, width: rimWidth, isClosed: true })) : [],
        fills: shapes.length > 0 ? [shapes] : [],
    };
}
