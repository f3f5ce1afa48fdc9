export default {
    label: 'Lasso',
    hint: 'Draw a loop around the area to color.',
    shapes: [
        { fill: 'mint', path: 'M18 5a15 11 0 0 1 0 22a15 11 0 0 1 0-22z', dashes: '3.5 3.35' },
        { fill: 'none', path: 'M18 29q-6 6 0 9t0 8' },
        { fill: 'wood', path: 'M18 24a3 3 0 0 1 0 6a3 3 0 0 1 0-6z' },
        { fill: 'metal', path: 'M13.5 80V49a4.5 4.5 0 0 1 9 0v31z' },
    ],
};
