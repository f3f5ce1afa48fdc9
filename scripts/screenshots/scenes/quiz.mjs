// tsx loads test/ as CommonJS, whose named exports a static import cannot see.
const { SAMPLE_QUIZ_DAY, SAMPLE_RESULT } = await import('../../../test/support/sampleQuiz.js');

const respondWithServerError = (route) => route.fulfill({ status: 503, json: {} });

async function captureLoadingStates(page, capture) {
    const pendingRoute = new Promise((resolve) => page.route('**/getQuizResult', resolve));
    await page.reload();
    await page.getByRole('tab', { name: 'Quiz' }).click();
    await capture(page, 'quiz-loading');

    await respondWithServerError(await pendingRoute);
    await page.getByText('We couldn’t load the quiz').waitFor();
    await capture(page, 'quiz-error');

    await page.unroute('**/getQuizResult');
    await page.context().setOffline(true);
    await page.getByText('You’re offline').waitFor();
    await capture(page, 'quiz-offline');
    await page.context().setOffline(false);
}

async function captureServerStates(page, date, capture) {
    /** `getChanges(requestBody)` returns the fields in which getQuizResult differs from an unplayed day. */
    async function openQuizTab(getChanges, expectedText) {
        await page.route('**/getQuizResult', (route) => {
            const changes = getChanges(route.request().postDataJSON());
            return route.fulfill({ json: { date, nextQuizInMs: 7_200_000, result: null, ...changes } });
        });
        await page.getByRole('tab', { name: 'Home' }).click();
        await page.getByRole('tab', { name: 'Quiz' }).click();
        await page.getByText(expectedText).waitFor();
    }

    const leaders = [{ rank: 1, score: SAMPLE_RESULT.score, isOwn: true }];
    await openQuizTab(() => ({ result: { ...SAMPLE_RESULT, rank: 1, playerCount: 1, leaders } }), 'first to play');
    await capture(page, 'quiz-only-player');

    await page.route('**/getQuizResult', respondWithServerError);
    await page.getByRole('button', { name: 'Refresh' }).click();
    await page.getByText('We couldn’t update your place').waitFor();
    await capture(page, 'quiz-refresh-error');

    const nextDay = { date: '2099-01-01' };
    await openQuizTab((body) => (body.date ? { result: SAMPLE_RESULT } : nextDay), 'Your last quiz');
    await capture(page, 'quiz-last-result');

    await openQuizTab(() => ({ ...nextDay, isStartedElsewhere: true }), 'Started on another device');
    await capture(page, 'quiz-started-elsewhere');

    await page.getByRole('tab', { name: 'Home' }).click();
    await capture(page, 'home-quiz-started-elsewhere');
}

export async function captureScenes({ openApp, capture }) {
    const page = await openApp();
    const getButton = (name) => page.getByRole('button', { name });
    await captureLoadingStates(page, capture);

    await getButton('Start quiz').waitFor();
    await capture(page, 'quiz-intro');

    // Fixed questions and a fixed result keep the screenshots the same from day to day.
    const date = new Date().toISOString().slice(0, 10);
    await page.route('**/getQuizDay', (route) => route.fulfill({ json: { ...SAMPLE_QUIZ_DAY, date } }));
    await getButton('Start quiz').click();
    await page.getByRole('timer', { name: /^(12|11|10) seconds left/ }).waitFor();
    await capture(page, 'quiz-question');

    await getButton('Cerulean').click();
    await getButton('Quit quiz').click();
    await capture(page, 'quiz-quit');

    await page.route('**/submitQuiz', respondWithServerError);
    await getButton('Quit and see my score').click();
    await page.getByText('We couldn’t send your answers').waitFor();
    await capture(page, 'quiz-submit-error');

    await page.route('**/submitQuiz', (route) => route.fulfill({ json: { ...SAMPLE_RESULT, date } }));
    await page.getByText('Next quiz in').waitFor();
    await capture(page, 'quiz-result');

    await page.context().setOffline(true);
    await capture(page, 'quiz-result-offline');

    await page.getByText('No answer').scrollIntoViewIfNeeded();
    await capture(page, 'quiz-answers');

    await page.getByRole('tab', { name: 'Home' }).click();
    await capture(page, 'home-quiz-played');

    await page.context().setOffline(false);
    await captureServerStates(page, date, capture);
}
