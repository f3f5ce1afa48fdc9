import { measureArc } from './measureArc';
import { OUTSIDE } from './traceArcs';

// A region maps each of its neighbors to the boundary with it. A boundary lists what it is made of in `parts`.
function createBoundary(first, second) {
    const boundary = {
        first,
        second,
        length: 0,
        strongLength: 0,
        parts: [],
        isRemoved: false,
    };
    first.boundaries.set(second, boundary);
    second.boundaries.set(first, boundary);
    return boundary;
}

function extendBoundary(boundary, addition, parts) {
    boundary.length += addition.length;
    boundary.strongLength += addition.strongLength;
    boundary.parts = boundary.parts.concat(parts);
    return boundary;
}

/** Returns one boundary per pair of adjacent basins, with arcs as its parts. */
export function buildBoundaries(arcs, results) {
    const { cornerMap, planeMap, grainMap, maskMap, hair, size } = results;
    const scale = size.width / planeMap.width;
    const locateBasin = (basin) => ({ x: (basin % planeMap.width) * scale, y: (basin / planeMap.width) * scale });
    const regionsByBasin = new Map();
    const boundaries = [];

    function addToRegion(basin, area, length) {
        if (basin === OUTSIDE || maskMap.data[4 * basin] < 128) {
            return null;
        }
        let region = regionsByBasin.get(basin);
        if (!region) {
            region = {
                area: 0,
                perimeter: 0,
                lightness: planeMap.data[4 * basin],
                redness: planeMap.data[4 * basin + 1] - 128,
                yellowness: planeMap.data[4 * basin + 2] - 128,
                grain: grainMap.data[4 * basin + 1],
                hairShare: Number(hair.containsPoint(locateBasin(basin))),
                boundaries: new Map(),
            };
            regionsByBasin.set(basin, region);
        }
        region.area += area;
        region.perimeter += length;
        return region;
    }

    arcs.forEach((arc) => {
        const length = arc.corners.length - 1;
        const first = addToRegion(arc.leftBasin, -arc.signedArea, length);
        const second = addToRegion(arc.rightBasin, arc.signedArea, length);
        if (!first || !second) {
            return;
        }
        let boundary = first.boundaries.get(second);
        if (!boundary) {
            boundary = createBoundary(first, second);
            boundaries.push(boundary);
        }
        const strength = measureArc(arc, cornerMap.width, results);
        boundary.length += length;
        boundary.strongLength += length * strength;
        boundary.parts.push(arc);
    });
    return boundaries;
}

/** Joins the two regions of `boundary` and calls `onChange` with each boundary that the joined region takes over. */
export function removeBoundary(boundary, onChange) {
    const { first, second } = boundary;
    const target = first.boundaries.size >= second.boundaries.size ? first : second;
    const source = target === first ? second : first;
    boundary.isRemoved = true;
    target.boundaries.delete(source);
    source.boundaries.delete(target);

    target.area += source.area;
    target.perimeter += source.perimeter - 2 * boundary.length;
    const share = source.area / target.area;
    target.lightness += share * (source.lightness - target.lightness);
    target.redness += share * (source.redness - target.redness);
    target.yellowness += share * (source.yellowness - target.yellowness);
    target.hairShare += share * (source.hairShare - target.hairShare);
    target.grain += share * (source.grain - target.grain);

    source.boundaries.forEach((moved, neighbor) => {
        neighbor.boundaries.delete(source);
        const existing = target.boundaries.get(neighbor);
        if (existing) {
            extendBoundary(existing, moved, moved.parts);
            moved.isRemoved = true;
        } else {
            moved.first = target;
            moved.second = neighbor;
            target.boundaries.set(neighbor, moved);
            neighbor.boundaries.set(target, moved);
        }
        onChange(existing ?? moved);
    });
    return target;
}
