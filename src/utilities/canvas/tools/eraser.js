export default {
    label: 'Eraser',
    defaultSize: 40,
    brush: { diameterRange: [12, 300], blendMode: 'DstOut' },
    shapes: [
        { fill: 'pink', path: 'M5.5 34V16a7 7 0 0 1 7-7h11a7 7 0 0 1 7 7v18z' },
        { fill: 'sky', path: 'M4.5 31h27v49h-27z' },
        { fill: 'white', path: 'M4.5 41h27v7h-27z' },
        { fill: 'shadow', path: 'M25 10q5.5 1 5.5 6v15h1v49H25z', isFlat: true },
    ],
};
