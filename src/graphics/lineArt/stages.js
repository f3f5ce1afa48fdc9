import { getRasterSize } from '../page/pageSize';
import { detectDetails } from './pixels/detectDetails';
import { detectEdges } from './pixels/detectEdges';
import { measureEdgeRatio } from './pixels/edgeRatio';
import { computeFlowField } from './pixels/flowField';
import { convertToPlanes } from './pixels/grayscale';
import { getImageSize } from './pixels/renderer';
import { resizePhoto } from './pixels/resizePhoto';
import { smoothPlanes } from './pixels/smoothPlanes';
import { findBasins } from './pixels/watershed';
import { mergeRegions } from './vectors/mergeRegions';
import { traceAccents } from './vectors/traceAccents';
import { traceArcs } from './vectors/traceArcs';
import { traceStrokes } from './vectors/traceStrokes';

// A stage takes the results of all earlier stages and a renderer, and returns its own results by name.

/** Run once per photo, starting from `{ image }`. */
export const PHOTO_STAGES = [
    ({ image }, renderer) => {
        const photos = resizePhoto(renderer, image);
        return {
            ...convertToPlanes(renderer, photos),
            edgeRatio: measureEdgeRatio(renderer, photos),
            pageSize: getRasterSize(getImageSize(image)),
            detailSize: getImageSize(photos.detailPhoto),
            outlineSize: getImageSize(photos.outlinePhoto),
        };
    },
    ({ outlinePlanes }, renderer) => ({ flowField: computeFlowField(renderer, outlinePlanes) }),
];

/** Run once per value of `blur`, and end in pixel maps. */
export const SHADER_STAGES = [
    ({ outlinePlanes, blur }, renderer) => ({ smoothed: smoothPlanes(renderer, outlinePlanes, blur) }),
    ({ smoothed, flowField }, renderer) => {
        const edges = detectEdges(renderer, smoothed, flowField);
        return { edges, edgeMap: renderer.readPixelMap(edges), colorMap: renderer.readPixelMap(smoothed) };
    },
    ({ edges }, renderer) => ({ cornerMap: findBasins(renderer, edges) }),
    ({ detailPlanes, flowField, blur }, renderer) => detectDetails(renderer, detailPlanes, flowField, blur),
];

/** Turn the pixel maps into every line that some threshold can select. They need no Skia. */
export const TRACING_STAGES = [
    ({ cornerMap, edgeMap }) => ({ arcs: traceArcs(cornerMap, edgeMap) }),
    ({ arcs, colorMap }) => ({ merges: mergeRegions(arcs, colorMap) }),
    ({ ridgeMap, darknessMap }) => ({ strokes: traceStrokes(ridgeMap, darknessMap) }),
    ({ darknessMap }) => ({ accents: traceAccents(darknessMap) }),
];
