import { act, screen } from '@testing-library/react-native';
import { RequestError } from '../../src/utilities/requestError';
import { createFakeServices } from '../fakes/fakeServices';
import { signOut } from '../support/accountSteps';
import { chooseOptions, quitQuiz, startQuiz } from '../support/quizSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { SAMPLE_QUIZ_DAY, SAMPLE_RESULT } from '../support/sampleQuiz';

const PLAYED_TODAY = { date: '2027-03-14', nextQuizInMs: 120_000, result: SAMPLE_RESULT };
const NEXT_DAY = { date: '2027-03-15', nextQuizInMs: 86_400_000, result: null };
const LOWER_RANK_RESPONSE = { ...PLAYED_TODAY, result: { ...SAMPLE_RESULT, rank: 8, playerCount: 125 } };

let services;
let quizApi;

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-03-14T23:00:00Z') });
    services = createFakeServices();
    quizApi = services.api.quiz;
    quizApi.getQuizDay.mockResolvedValue(SAMPLE_QUIZ_DAY);
    quizApi.submitQuiz.mockResolvedValue(SAMPLE_RESULT);
});

afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const setIsOnline = (isOnline) => act(async () => services.network.setIsOnline(isOnline));
const getSubmittedChoices = () => quizApi.submitQuiz.mock.lastCall[0].answers.map(({ choiceIndex }) => choiceIndex);

async function openQuizTab() {
    await renderApp(services);
    await pressControl('Quiz', 'tab');
}

describe('before playing', () => {
    test("Home's card opens the intro without fetching the questions", async () => {
        await renderApp(services);

        await pressControl(/Color Quiz, not played yet/);

        expect(await screen.findByText('Know your colors?')).toBeOnTheScreen();
        expect(quizApi.getQuizDay).not.toHaveBeenCalled();
    });

    test('shows the offline state without a connection', async () => {
        services.network.setIsOnline(false);

        await openQuizTab();

        expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    });

    test('offers the Library while offline', async () => {
        services.network.setIsOnline(false);
        await openQuizTab();

        await pressControl('Color a page');

        expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
    });

    test.each(['timeout', 'server'])('offers a retry after a %s error', async (kind) => {
        quizApi.getQuizResult.mockRejectedValue(new RequestError('Failed', { kind }));
        await openQuizTab();
        await screen.findByText('We couldn’t load the quiz');
        quizApi.getQuizResult.mockResolvedValue(NEXT_DAY);

        await pressControl('Try again');

        expect(await screen.findByText('Know your colors?')).toBeOnTheScreen();
    });

    test('offers a retry when the questions cannot be fetched', async () => {
        quizApi.getQuizDay.mockRejectedValueOnce(new RequestError('Failed', { kind: 'server' }));
        await openQuizTab();
        await pressControl('Start quiz');

        await pressControl('Try again');

        expect(await screen.findByText('Question 1 of 5')).toBeOnTheScreen();
    });
});

test("a slow response from before the start does not report this device's attempt as another's", async () => {
    quizApi.getQuizDay.mockRejectedValueOnce(new RequestError('Failed', { kind: 'timeout' }));
    await renderApp(services);
    await screen.findByRole('button', { name: /Color Quiz, not played yet/ });
    quizApi.getQuizResult.mockImplementation(async ({ date, attemptId }) => {
        const delayMs = date ? 0 : 5000;
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        return { ...PLAYED_TODAY, result: null, isStartedElsewhere: attemptId === null };
    });
    await pressControl('Quiz', 'tab');
    await pressControl('Start quiz');

    await advanceTime(6000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('during a slow start', () => {
    beforeEach(async () => {
        quizApi.getQuizDay.mockImplementationOnce(
            () => new Promise((resolve) => setTimeout(resolve, 5000, SAMPLE_QUIZ_DAY)),
        );
        await openQuizTab();
        await pressControl('Start quiz');
    });

    test('opens no question over another tab', async () => {
        await pressControl('Home', 'tab');

        await advanceTime(5000);

        expect(screen.queryByText('Question 1 of 5')).not.toBeOnTheScreen();
    });

    test('opens no question in the background', async () => {
        await act(async () => services.lifecycle.setIsForeground(false));

        await advanceTime(5000);

        expect(screen.queryByText('Question 1 of 5')).not.toBeOnTheScreen();
    });

    test('keeps the whole time limit for a user who left the tab', async () => {
        await pressControl('Home', 'tab');
        await advanceTime(10_000);

        await startQuiz();

        expect(screen.getByRole('timer', { name: '15 seconds left' })).toBeOnTheScreen();
    });
});

describe('while playing', () => {
    beforeEach(async () => {
        await renderApp(services);
        await startQuiz();
    });

    test('submits the five choices and shows the result', async () => {
        await chooseOptions(['Cerulean', 'Saffron', 'Mulberry', 'Terracotta', 'Jade']);

        expect(await screen.findByText('413 points')).toBeOnTheScreen();
        expect(getSubmittedChoices()).toEqual([1, 0, 0, 2, 3]);
    });

    test('moves to the next question after 15 seconds', async () => {
        await advanceTime(15_200);

        expect(await screen.findByText('Question 2 of 5', {}, { timeout: 1000 })).toBeOnTheScreen();
    });

    test('counts the time during which timers were suspended', async () => {
        jest.setSystemTime(Date.now() + 10_000);

        await advanceTime(200);

        expect(screen.getByRole('timer', { name: '5 seconds left' })).toBeOnTheScreen();
    });

    test('submits the answers so far on quitting', async () => {
        await chooseOptions(['Cerulean', 'Khaki']);

        await quitQuiz();

        await screen.findByText('413 points');
        expect(getSubmittedChoices()).toEqual([1, 1, null, null, null]);
    });

    test('continues when quitting is cancelled', async () => {
        await pressControl('Quit quiz');

        await pressControl('Keep playing');

        expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
        expect(quizApi.submitQuiz).not.toHaveBeenCalled();
    });

    test('submits from Home after the app was terminated', async () => {
        await chooseOptions(['Cerulean']);
        // Unmounting finishes the attempt, which a terminated app cannot do.
        const storedEntries = [...services.storage.entries];
        screen.unmount();
        storedEntries.forEach(([key, value]) => services.storage.entries.set(key, value));

        await renderApp(services);

        expect(await screen.findByText('Played · 3rd of 120')).toBeOnTheScreen();
        expect(getSubmittedChoices()).toEqual([1, null, null, null, null]);
    });

    test('submits an attempt finished offline when the connection returns', async () => {
        await setIsOnline(false);
        await quitQuiz();
        await screen.findByText(/Your answers are saved/);

        await setIsOnline(true);

        expect(await screen.findByText('413 points')).toBeOnTheScreen();
    });

    test("Home's card shows an attempt finished offline as played", async () => {
        await setIsOnline(false);
        await quitQuiz();

        await pressControl('Home', 'tab');

        expect(await screen.findByText('Played today')).toBeOnTheScreen();
    });

    test('offers a retry when the submission fails', async () => {
        quizApi.submitQuiz.mockRejectedValueOnce(new RequestError('Failed', { kind: 'server' }));
        await quitQuiz();

        await pressControl('Try again');

        // The next automatic retry is due after 1,000 ms.
        expect(await screen.findByText('413 points', {}, { timeout: 300 })).toBeOnTheScreen();
    });

    test.each(['offline', 'timeout', 'server'])('submits again by itself after %s errors', async (kind) => {
        quizApi.submitQuiz.mockRejectedValue(new RequestError('Failed', { kind }));
        await quitQuiz();
        await advanceTime(20_000);

        quizApi.submitQuiz.mockResolvedValue(SAMPLE_RESULT);
        await advanceTime(30_000);

        expect(screen.getByText('413 points')).toBeOnTheScreen();
    });

    test('stops submitting after sign-out', async () => {
        quizApi.submitQuiz.mockRejectedValue(new RequestError('Failed', { kind: 'server' }));
        await quitQuiz();
        await signOut();
        quizApi.submitQuiz.mockClear();

        await advanceTime(60_000);

        expect(quizApi.submitQuiz).not.toHaveBeenCalled();
    });

    test('shows the result of an attempt that crossed midnight beside the new quiz', async () => {
        jest.setSystemTime(new Date('2027-03-15T00:01:00Z'));
        quizApi.getQuizResult.mockImplementation(async ({ date = NEXT_DAY.date }) => ({ ...NEXT_DAY, date }));

        await quitQuiz();

        expect(await screen.findByText(/Your last quiz: 413 points · 3rd of 120/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Start quiz' })).toBeEnabled();
    });
});

describe('after playing', () => {
    beforeEach(async () => {
        quizApi.getQuizResult.mockResolvedValue(PLAYED_TODAY);
        await openQuizTab();
        await screen.findByText('413 points');
    });

    test.each(['3rd of 120 · Top 3%', 'Amethyst', 'You chose Mulberry', 'Next quiz in 2 min'])('shows "%s"', (text) => {
        expect(screen.getByText(text)).toBeOnTheScreen();
    });

    test('keeps the result on screen when the connection drops', async () => {
        await setIsOnline(false);

        expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
        expect(screen.getByText('413 points')).toBeOnTheScreen();
    });

    test('refreshes the rank on request', async () => {
        quizApi.getQuizResult.mockResolvedValue(LOWER_RANK_RESPONSE);

        await pressControl('Refresh');

        expect(await screen.findByText('8th of 125 · Top 7%')).toBeOnTheScreen();
    });

    test('keeps the result when a refresh fails', async () => {
        quizApi.getQuizResult.mockRejectedValue(new RequestError('Failed', { kind: 'server' }));

        await pressControl('Refresh');

        expect(await screen.findByText('We couldn’t update your place.')).toBeOnTheScreen();
        expect(screen.getByText('413 points')).toBeOnTheScreen();
    });

    test("Home's card shows the current rank", async () => {
        quizApi.getQuizResult.mockResolvedValue(LOWER_RANK_RESPONSE);

        await pressControl('Home', 'tab');

        expect(await screen.findByText('Played · 8th of 125')).toBeOnTheScreen();
    });

    test('shows the final rank on the next day', async () => {
        quizApi.getQuizResult.mockImplementation(async ({ date }) =>
            date === '2027-03-14' ? LOWER_RANK_RESPONSE : NEXT_DAY,
        );

        await advanceTime(120_000);

        expect(await screen.findByText(/Your last quiz: 413 points · 8th of 125/)).toBeOnTheScreen();
    });

    test('offers the next quiz at midnight', async () => {
        quizApi.getQuizResult.mockResolvedValue(NEXT_DAY);

        await advanceTime(120_000);

        expect(await screen.findByRole('button', { name: 'Start quiz' })).toBeOnTheScreen();
    });
});
