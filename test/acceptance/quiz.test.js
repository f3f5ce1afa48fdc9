import { act, screen } from '@testing-library/react-native';
import { RequestError } from '../../src/utilities/requestError';
import { callFunction, createPremiumUser } from '../support/backend';
import { createSignedInServices } from '../support/backendServices';
import { submitTodayQuiz } from '../support/quizRequests';
import { chooseOptions, quitQuiz, startQuiz } from '../support/quizSteps';
import { pressControl, renderApp } from '../support/renderApp';

// Other test files play the same day's quiz, so the rank is not fixed.
const RANK_PATTERN = /^(1st of 1|\d+(st|nd|rd|th) of \d+ · Top \d+%)$/;

test('check 10: a quiz already submitted today shows the result and rank, with no option to replay', async () => {
    const user = await createPremiumUser();
    const { score } = await submitTodayQuiz(user);
    await renderApp(await createSignedInServices(user));

    await pressControl('Quiz', 'tab');

    expect(await screen.findByText(`${score} points`)).toBeOnTheScreen();
    expect(screen.getByText(RANK_PATTERN)).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Refresh');
});

test('playing all five questions shows the score that the server stored', async () => {
    const user = await createPremiumUser();
    const { questions } = (await callFunction('getQuizDay', {}, await createPremiumUser())).data;
    await renderApp(await createSignedInServices(user));
    await startQuiz();

    await chooseOptions(questions.map(({ options }) => options[2]));

    await screen.findByText(RANK_PATTERN);
    const { result } = (await callFunction('getQuizResult', {}, user)).data;
    expect(result.answers.map(({ choiceIndex }) => choiceIndex)).toEqual([2, 2, 2, 2, 2]);
    expect(screen.getByText(`${result.score} points`)).toBeOnTheScreen();
});

describe('after a lost response', () => {
    async function renderWithLostResponse(methodName) {
        const { api } = await renderApp(await createSignedInServices(await createPremiumUser()));
        const sendRequest = api.quiz[methodName];
        jest.spyOn(api.quiz, methodName).mockImplementationOnce(async (body) => {
            await sendRequest(body);
            throw new RequestError(`${methodName} timed out`, { kind: 'timeout' });
        });
    }

    test('a second start opens the quiz', async () => {
        await renderWithLostResponse('getQuizDay');
        await pressControl('Quiz', 'tab');
        await pressControl('Start quiz');

        await pressControl('Try again');

        expect(await screen.findByText('Question 1 of 5')).toBeOnTheScreen();
    });

    test('a second submission shows the stored result', async () => {
        await renderWithLostResponse('submitQuiz');
        await startQuiz();

        await quitQuiz();

        expect(await screen.findByText('0 points')).toBeOnTheScreen();
    });
});

describe('with two devices on one account', () => {
    let user;
    let deviceA;
    let deviceB;

    beforeEach(async () => {
        user = await createPremiumUser();
        [deviceA, deviceB] = await Promise.all([createSignedInServices(user), createSignedInServices(user)]);
    });

    async function answerFourQuestionsAndClose(device) {
        const { questions } = (await callFunction('getQuizDay', {}, await createPremiumUser())).data;
        await renderApp(device);
        await startQuiz();
        await chooseOptions(questions.slice(0, 4).map(({ options }) => options[2]));
        await screen.unmountAsync();
    }

    test('B says that the quiz was started elsewhere', async () => {
        await answerFourQuestionsAndClose(deviceA);
        await renderApp(deviceB);

        await pressControl('Today’s Color Quiz, Started elsewhere');

        expect(await screen.findByText('Started on another device')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Start quiz' })).not.toBeOnTheScreen();
    });

    test("B shows A's answers once A has been opened again", async () => {
        await answerFourQuestionsAndClose(deviceA);
        await renderApp(deviceA);
        await screen.findByText(/^Played · /);
        await screen.unmountAsync();
        await renderApp(deviceB);

        await pressControl('Quiz', 'tab');

        expect(await screen.findAllByText(/^(Correct|You chose .+)$/)).toHaveLength(4);
    });

    test('B shows the result instead of a game when A submitted while its intro was open', async () => {
        await renderApp(deviceB);
        await pressControl('Quiz', 'tab');
        await screen.findByText('Know your colors?');
        const { score } = await act(() => submitTodayQuiz(user));

        await pressControl('Start quiz');

        expect(await screen.findByText(`${score} points`)).toBeOnTheScreen();
    });
});
