import { screen } from '@testing-library/react-native';
import { pressControl } from './renderApp';

export async function startQuiz() {
    await pressControl('Quiz', 'tab');
    await pressControl('Start quiz');
    await screen.findByText('Question 1 of 5');
}

export async function chooseOptions(names) {
    for (const name of names) {
        await pressControl(name);
    }
}

export async function quitQuiz() {
    await pressControl('Quit quiz');
    await pressControl('Quit and see my score');
}
