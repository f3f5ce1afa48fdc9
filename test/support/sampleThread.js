export const QUESTION = {
    id: 'a',
    sequence: 1,
    fromAgent: false,
    body: 'How do I print?',
    createdAt: '2027-03-13T12:00:00.000Z',
};

export const REPLY = {
    id: 'b',
    sequence: 2,
    fromAgent: true,
    body: 'Tap the printer.',
    createdAt: '2027-03-13T12:30:00.000Z',
};
