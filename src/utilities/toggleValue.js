/** Returns `values` without `value`, or with it appended if it was absent. */
export function toggleValue(values, value) {
    return values.includes(value) ? values.filter((otherValue) => otherValue !== value) : [...values, value];
}
