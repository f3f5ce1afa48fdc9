export default {
    label: 'Marker',
    usesColor: true,
    defaultSize: 45,
    brush: { diameterRange: [12, 220], opacity: 0.82 },
    shapes: [
        { fill: 'color', path: 'M13.5 17V8l9-5v14z' },
        { fill: 'metal', path: 'M11.5 17h13l2.5 14H9z' },
        { fill: 'white', path: 'M6 80V34a3 3 0 0 1 3-3h18a3 3 0 0 1 3 3v46z' },
        { fill: 'color', path: 'M6 41h24v11H6z' },
        { fill: 'shadow', path: 'M24 32h5.5v48H24z', isFlat: true },
    ],
};
