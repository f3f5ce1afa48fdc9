import { act, screen } from '@testing-library/react-native';
import { callFunction, createPremiumUser } from '../support/backend';
import { createSignedInServices } from '../support/backendServices';
import { submitTodayQuiz } from '../support/quizRequests';
import { chooseOptions, quitQuiz, startQuiz } from '../support/quizSteps';
import { pressControl, renderApp } from '../support/renderApp';

// Other test files play the same day's quiz, so the rank is not fixed.
const RANK_PATTERN = /^\d+(st|nd|rd|th) of \d+ · Top \d+%$/;

test('check 10: a quiz already submitted today shows the result and rank, with no option to replay', async () => {
    const user = await createPremiumUser();
    const { score } = await submitTodayQuiz(user);
    await renderApp(await createSignedInServices(user));

    await pressControl('Quiz', 'tab');

    expect(await screen.findByText(`${score} points`)).toBeOnTheScreen();
    expect(screen.getByText(RANK_PATTERN)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
});

test('playing all five questions shows the score that the server stored', async () => {
    const user = await createPremiumUser();
    const { questions } = (await callFunction('getQuizDay', {}, user)).data;
    await renderApp(await createSignedInServices(user));
    await startQuiz();

    await chooseOptions(questions.map(({ options }) => options[2]));

    await screen.findByText(RANK_PATTERN);
    const { result } = (await callFunction('getQuizResult', {}, user)).data;
    expect(result.answers.map(({ choiceIndex }) => choiceIndex)).toEqual([2, 2, 2, 2, 2]);
    expect(screen.getByText(`${result.score} points`)).toBeOnTheScreen();
});

test('a second submission shows the result that another device stored first', async () => {
    const user = await createPremiumUser();
    await renderApp(await createSignedInServices(user));
    await startQuiz();
    await act(() => submitTodayQuiz(user));

    await quitQuiz();

    expect(await screen.findAllByText(/^(Correct|You chose .+)$/)).toHaveLength(5);
});
