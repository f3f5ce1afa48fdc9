import { act, screen } from '@testing-library/react-native';
import { RequestError } from '../../src/utilities/requestError';
import { signOut } from '../support/accountSteps';
import { advanceTime, NEXT_DAY, setUpFakeQuiz } from '../support/fakeQuiz';
import { chooseOptions, quitQuiz, startQuiz } from '../support/quizSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { SAMPLE_RESULT } from '../support/sampleQuiz';

let services;
let quizApi;

beforeEach(async () => {
    services = setUpFakeQuiz();
    quizApi = services.api.quiz;
    await renderApp(services);
    await startQuiz();
});

afterEach(() => jest.useRealTimers());

const setIsOnline = (isOnline) => act(async () => services.network.setIsOnline(isOnline));
const getSubmittedChoices = () => quizApi.submitQuiz.mock.lastCall[0].answers.map(({ choiceIndex }) => choiceIndex);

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
