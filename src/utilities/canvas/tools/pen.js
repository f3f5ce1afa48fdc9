export default {
    label: 'Pen',
    usesColor: true,
    defaultSize: 35,
    brush: { diameterRange: [6, 60], spacing: 0.25, taperLength: 6 },
    shapes: [
        { fill: 'color', path: 'M16.2 14V5a1.8 1.8 0 0 1 3.6 0v9z' },
        { fill: 'metal', path: 'M15 13h6l4 17H11z' },
        { fill: 'dark', path: 'M9.5 80V32l2-2h13l2 2v48z' },
        { fill: 'color', path: 'M9.5 39h17v7h-17z' },
        { fill: 'highlight', path: 'M12.5 33h2v47h-2z', isFlat: true },
    ],
};
