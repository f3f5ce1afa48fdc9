/** Returns a linear congruential generator of numbers from 0 to 1 that repeats its sequence for the same `seed`. */
export function createRandom(seed) {
    let state = seed;
    return function getRandom() {
        state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
        return state / 2 ** 32;
    };
}
