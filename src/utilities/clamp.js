export function clamp(value, minimum, maximum) {
    'worklet';
    return Math.min(maximum, Math.max(minimum, value));
}
