export const SAMPLE_QUESTIONS = [
    { hex: '#2A8FBD', options: ['Periwinkle', 'Cerulean', 'Teal', 'Cobalt'], answerIndex: 1 },
    { hex: '#F4C430', options: ['Saffron', 'Khaki', 'Apricot', 'Pistachio'], answerIndex: 0 },
    { hex: '#9966CC', options: ['Mulberry', 'Cornflower', 'Gunmetal', 'Amethyst'], answerIndex: 3 },
    { hex: '#CC6B49', options: ['Carmine', 'Camel', 'Terracotta', 'Mocha'], answerIndex: 2 },
    { hex: '#40826D', options: ['Moss', 'Viridian', 'Pine', 'Jade'], answerIndex: 1 },
];

/** A response of getQuizDay. */
export const SAMPLE_QUIZ_DAY = {
    date: '2027-03-14',
    questions: SAMPLE_QUESTIONS.map(({ hex, options }) => ({ hex, options })),
};

/** A response of submitQuiz. */
export const SAMPLE_RESULT = {
    date: '2027-03-14',
    score: 413,
    correct: 3,
    durationMs: 31_100,
    rank: 3,
    playerCount: 120,
    percentile: 0.025,
    leaders: [
        { rank: 1, score: 712, isOwn: false },
        { rank: 2, score: 568, isOwn: false },
        { rank: 3, score: 413, isOwn: true },
    ],
    answers: [
        { ...SAMPLE_QUESTIONS[0], choiceIndex: 1, points: 143 },
        { ...SAMPLE_QUESTIONS[1], choiceIndex: 0, points: 140 },
        { ...SAMPLE_QUESTIONS[2], choiceIndex: 0, points: 0 },
        { ...SAMPLE_QUESTIONS[3], choiceIndex: 2, points: 130 },
        { ...SAMPLE_QUESTIONS[4], choiceIndex: null, points: 0 },
    ],
};
