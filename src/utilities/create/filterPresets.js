export const FILTER_PRESETS = {
    simple: { threshold: 70, thickness: 4, blur: 6 },
    standard: { threshold: 50, thickness: 3, blur: 3 },
    detailed: { threshold: 30, thickness: 2, blur: 1 },
};

export const FILTER_RANGES = {
    threshold: { minimum: 0, maximum: 100 },
    thickness: { minimum: 1, maximum: 5 },
    blur: { minimum: 0, maximum: 10 },
};

export const DEFAULT_FILTER = { preset: 'standard', ...FILTER_PRESETS.standard, invert: false };

/** The `custom` preset restores the values that the sliders were last moved to, if any. */
export function applyPreset(filter, preset) {
    return { ...filter, ...(preset === 'custom' ? filter.customValues : FILTER_PRESETS[preset]), preset };
}

export function applySliderValue(filter, sliderName, value) {
    const { threshold, thickness, blur } = filter;
    const customValues = { threshold, thickness, blur, [sliderName]: value };
    return { ...filter, ...customValues, customValues, preset: 'custom' };
}
