import { getDefaultOptions, OPACITY_RANGE, TOOLS } from '../../utilities/canvas/canvasTools';
import { clamp } from '../../utilities/clamp';

const MIN_PRESSURE_SCALE = 0.3;
// A stylus in a writing grip leans about this far from upright, in radians, which does not widen its mark.
const UPRIGHT_TILT = 0.5;

const DEFAULT_BRUSH = {
    // In page pixels, at sizes 1 and 100.
    diameterRange: [12, 220],
    // The shaders that draw a dab and that turn coverage into color; see brushShaders.js.
    tip: 'smooth',
    texture: 'flat',
    blendMode: 'SrcOver',
    opacity: 1,
    // The fraction of a dab's radius over which its coverage falls to 0.
    softness: 0,
    // The distance between dabs, as a fraction of their radius.
    spacing: 0.16,
    // How far one dab raises the coverage towards its own, at pressure 0 and 1. Below 1, a stroke builds up.
    flowRange: [1, 1],
    // The largest random offset of a dab, as a fraction of its radius.
    jitter: 0,
    // The extra width with the stylus flat, as a multiple of the upright width.
    tiltGain: 0,
    // The length of the taper at each end, in diameters.
    taperLength: 0,
    // Page pixels per pixel of the paper grain, and the width of the transition from paper to pigment.
    grainScale: 1,
    grainSoftness: 0,
    // How far into the grain full coverage reaches. Below 1, the deepest valleys stay bare.
    grainDepth: 1,
};

/** The brush of `tool` in the given `variant`, at `opacity` percent. */
export function getBrush({ tool, variant = getDefaultOptions(tool).variant, opacity = OPACITY_RANGE.maximum }) {
    const brush = { ...DEFAULT_BRUSH, ...TOOLS[tool].brush, ...TOOLS[tool].variants?.[variant].brush };
    return { ...brush, opacity: (brush.opacity * opacity) / OPACITY_RANGE.maximum };
}

/** Maps the size setting, 1 to 100, to page pixels. The curve gives the small diameters most of the slider. */
export function getBrushDiameter(brush, size) {
    const [minDiameter, maxDiameter] = brush.diameterRange;
    return minDiameter + (maxDiameter - minDiameter) * ((size - 1) / 99) ** 1.5;
}

export function getDabRadius(brush, diameter, { pressure, tilt }) {
    const pressureScale = MIN_PRESSURE_SCALE + (1 - MIN_PRESSURE_SCALE) * pressure;
    const tiltFraction = clamp((tilt - UPRIGHT_TILT) / (Math.PI / 2 - UPRIGHT_TILT), 0, 1);
    return (diameter / 2) * pressureScale * (1 + brush.tiltGain * tiltFraction);
}

export function getDabFlow(brush, { pressure }) {
    const [minFlow, maxFlow] = brush.flowRange;
    return minFlow + (maxFlow - minFlow) * pressure;
}
