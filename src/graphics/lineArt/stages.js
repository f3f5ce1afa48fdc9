import { getRasterSize } from '../page/pageSize';
import { mergeRegions } from './outlines/mergeRegions';
import { traceArcs } from './outlines/traceArcs';
import { detectEdges } from './pixels/detectEdges';
import { detectRidges } from './pixels/detectRidges';
import { measureEdgeRatio } from './pixels/edgeRatio';
import { computeFlowField } from './pixels/flowField';
import { blurPlanes } from './pixels/gaussianBlur';
import { convertToPlanes } from './pixels/grayscale';
import { rateInk } from './pixels/rateInk';
import { getImageSize } from './pixels/renderer';
import { resizePhoto } from './pixels/resizePhoto';
import { measureSurroundings } from './pixels/surroundings';
import { findBasins } from './pixels/watershed';

// A stage takes the results of all earlier stages and a renderer, and returns its own results by name.

/** Run once per photo, starting from `{ image }`. */
export const PHOTO_STAGES = [
    ({ image }, renderer) => ({ photo: resizePhoto(renderer, image), pageSize: getRasterSize(getImageSize(image)) }),
    ({ photo }, renderer) => ({ edgeRatio: measureEdgeRatio(renderer, photo) }),
    ({ photo }, renderer) => ({ planes: convertToPlanes(renderer, photo) }),
    ({ planes }, renderer) => ({ flowField: computeFlowField(renderer, planes.outline) }),
];

/** Run once per value of `blur`. */
export const BLUR_STAGES = [
    ({ planes, blur }, renderer) => ({ blurred: blurPlanes(renderer, planes, blur) }),
    ({ blurred, flowField }, renderer) => ({ edges: detectEdges(renderer, blurred.outline, flowField) }),
    ({ edges, blurred, flowField }, renderer) => ({
        cornerMap: findBasins(renderer, edges),
        edgeMap: renderer.readPixelMap(edges),
        colorMap: renderer.readPixelMap(blurred.outline),
        textureMap: renderer.readPixelMap(flowField.texture),
    }),
    ({ cornerMap }) => ({ arcs: traceArcs(cornerMap) }),
    ({ arcs, edgeMap, colorMap, textureMap }) => ({ merges: mergeRegions(arcs, { edgeMap, colorMap, textureMap }) }),
    ({ blurred, flowField }, renderer) => ({ ridges: detectRidges(renderer, blurred, flowField.ridgeFlow) }),
    ({ blurred }, renderer) => ({ surroundings: measureSurroundings(renderer, blurred) }),
    ({ blurred, ridges, surroundings }, renderer) => ({
        surroundingsMap: renderer.readPixelMap(surroundings),
        inkRatings: rateInk(renderer, blurred.surround, ridges, surroundings),
    }),
];
