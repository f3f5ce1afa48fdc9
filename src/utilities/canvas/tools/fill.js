export default {
    label: 'Fill',
    usesColor: true,
    variants: {
        solid: { label: 'Solid' },
        linear: { label: 'Gradient' },
        radial: { label: 'Radial' },
        glitter: { label: 'Glitter' },
    },
    shapes: [
        { fill: 'color', path: 'M18 3c3 5 6.5 9 6.5 13a6.5 6.5 0 0 1-13 0C11.5 12 15 8 18 3z' },
        { fill: 'white', path: 'M3.5 31h29L29 80H7z' },
        { fill: 'color', path: 'M3.5 31h29l-.7 9q-5-2-5.5 3t-5.5 0q-2-3-3 1v5a3 3 0 0 1-6 0v-5q-1-5-7.5-3z' },
        { fill: 'metal', path: 'M3.5 27.5h29a2 2 0 0 1 0 4h-29a2 2 0 0 1 0-4z' },
        { fill: 'shadow', path: 'M27 32h5.5L29 80h-4z', isFlat: true },
    ],
};
