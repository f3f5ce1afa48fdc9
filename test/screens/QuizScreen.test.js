import { act, screen } from '@testing-library/react-native';
import { RequestError } from '../../src/utilities/requestError';
import { advanceTime, NEXT_DAY, setUpFakeQuiz } from '../support/fakeQuiz';
import { startQuiz } from '../support/quizSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { SAMPLE_QUIZ_DAY, SAMPLE_RESULT } from '../support/sampleQuiz';

const PLAYED_TODAY = { date: '2027-03-14', nextQuizInMs: 120_000, result: SAMPLE_RESULT };
const LOWER_RANK_RESPONSE = { ...PLAYED_TODAY, result: { ...SAMPLE_RESULT, rank: 8, playerCount: 125 } };

let services;
let quizApi;

beforeEach(() => {
    services = setUpFakeQuiz();
    quizApi = services.api.quiz;
});

afterEach(() => jest.useRealTimers());

const setIsOnline = (isOnline) => act(async () => services.network.setIsOnline(isOnline));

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
