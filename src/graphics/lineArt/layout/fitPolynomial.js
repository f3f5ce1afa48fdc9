/** Degree 1 is a straight line, 2 an arc and 3 an S. */
const MAX_DEGREE = 6;

/**
 * Returns the least-squares polynomial curve of the lowest degree that is within the tolerance for its kind, or null.
 */
export function fitPolynomial(points, { straight, curved }) {
    const count = points.length;
    const fitted = points.map(() => ({ x: 0, y: 0 }));
    // Gram polynomials are orthogonal over evenly spaced points, so each degree adds one independent term.
    let basis = new Array(count).fill(1);
    let previousBasis = new Array(count).fill(0);
    let norm = count;
    let normRatio = 0;
    for (let degree = 0; degree <= MAX_DEGREE; degree += 1) {
        let x = 0;
        let y = 0;
        for (let index = 0; index < count; index += 1) {
            x += basis[index] * points[index].x;
            y += basis[index] * points[index].y;
        }
        let errorSum = 0;
        let nextNorm = 0;
        for (let index = 0; index < count; index += 1) {
            const value = basis[index];
            const point = points[index];
            const fittedPoint = fitted[index];
            fittedPoint.x += (value * x) / norm;
            fittedPoint.y += (value * y) / norm;
            const dx = fittedPoint.x - point.x;
            const dy = fittedPoint.y - point.y;
            // The fourth power lets a long stretch hide a small bump, but not a real bend.
            errorSum += (dx * dx + dy * dy) * (dx * dx + dy * dy);
            const nextValue = (index - (count - 1) / 2) * value - normRatio * previousBasis[index];
            previousBasis[index] = nextValue;
            nextNorm += nextValue * nextValue;
        }
        const maxError = degree === 1 ? straight : curved;
        if (degree === count - 1 || (degree > 0 && errorSum / count < maxError ** 4)) {
            return fitted;
        }
        [basis, previousBasis] = [previousBasis, basis];
        normRatio = nextNorm / norm;
        norm = nextNorm;
    }
    return null;
}
