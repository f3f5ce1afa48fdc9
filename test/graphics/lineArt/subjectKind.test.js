import { classifySubject } from '../../../src/graphics/lineArt/subjectKind';

const STRAIGHT_EDGE = { arcs: [{ length: 100, curvature: 0 }] };
const CURVED_EDGE = { arcs: [{ length: 100, curvature: 0.01 }] };

test.each([
    ['angularObject', STRAIGHT_EDGE, {}],
    ['roundObject', CURVED_EDGE, {}],
    ['organic', CURVED_EDGE, { silhouette: null }],
    ['organic', STRAIGHT_EDGE, { faces: [{ bounds: { width: 200 } }] }],
    ['organic', STRAIGHT_EDGE, { hasInferenceError: true }],
    ['portrait', STRAIGHT_EDGE, { faces: [{ bounds: { width: 900 } }] }],
])('returns %s for the edge %j in a picture with %j', (expectedKind, edge, changes) => {
    const picture = { faces: [], animals: [], silhouette: [], ...changes };

    expect(classifySubject({ picture, coat: null, edges: [edge] })).toBe(expectedKind);
});
