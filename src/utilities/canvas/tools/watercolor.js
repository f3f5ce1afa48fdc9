export default {
    label: 'Watercolor',
    usesColor: true,
    defaultSize: 50,
    brush: { diameterRange: [36, 340], blendMode: 'Multiply', grainScale: 2 },
    variants: {
        soft: {
            label: 'Soft edge',
            brush: { tip: 'feathered', texture: 'glaze', opacity: 0.62, spacing: 0.36, flowRange: [0.12, 0.5] },
        },
        crisp: {
            label: 'Crisp edge',
            brush: { texture: 'wash', opacity: 0.4, softness: 0.6, spacing: 0.4, jitter: 0.03 },
        },
    },
    shapes: [
        { fill: 'wood', path: 'M13 44h10q3 18 1 36H12q-2-18 1-36z' },
        { fill: 'color', path: 'M20 2c-1 7 7 11 7 19c0 4-2 7-4 9H13c-3-2-4-5-4-9C9 13 14 6 20 2z' },
        { fill: 'highlight', path: 'M15.5 12q-5 7-2.5 13q0-7 2.5-13z', isFlat: true },
        { fill: 'metal', path: 'M12.5 30h11v15h-11zM12.5 41h11' },
        { fill: 'shadow', path: 'M20 31h3v14q3 18 1 35h-4z', isFlat: true },
    ],
};
