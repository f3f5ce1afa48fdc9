import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import LookControls from '../../../src/components/create/LookControls';
import { pressControl } from '../../support/renderApp';

const CHILD = { kind: 'person', age: 'child', legwear: 'shorts', hasHat: false, hasGlasses: false, isShown: true };
const CAT = { kind: 'pet', posture: 'sitting', pattern: 'stripes', hasCollar: false, isShown: true };

function StatefulControls({ onChange, drawnLooks = [CHILD, CAT] }) {
    const [recipe, setRecipe] = useState({ looks: [] });

    function updateRecipe(getChanges) {
        onChange(getChanges(recipe).looks);
        setRecipe(getChanges(recipe));
    }

    return <LookControls recipe={recipe} drawnLooks={drawnLooks} onUpdateRecipe={updateRecipe} />;
}

const onChange = jest.fn();

test('starts the body of a child with the legwear that was read from the photo', async () => {
    render(<StatefulControls onChange={onChange} />);

    await pressControl('Body', 'radio');

    expect(screen.getByRole('radio', { name: 'Shorts' })).toBeChecked();
});

test.each([
    [5, 1],
    [6, 0],
])('beside %i pets, shows %i buttons that add someone', (length, expected) => {
    render(<StatefulControls onChange={onChange} drawnLooks={Array.from({ length }, () => ({ ...CAT }))} />);

    expect(screen.queryAllByRole('button', { name: 'Add someone' })).toHaveLength(expected);
});

describe('a pet beside a child', () => {
    beforeEach(async () => {
        render(<StatefulControls onChange={onChange} />);
        await pressControl('Pet', 'radio');
    });

    test.each(['Auto', 'Sit', 'Stripes'])('starts a pet with %s, as read from the photo', (name) => {
        expect(screen.getByRole('radio', { name })).toBeChecked();
    });

    test.each(['Hat', 'Tongue'])('offers a cat no switch for %s', (name) => {
        expect(screen.queryByRole('switch', { name })).toBeNull();
    });

    test('stores the choices for a pet after those for the people', async () => {
        await pressControl('Persian', 'radio');
        await pressControl('Lie', 'radio');
        await pressControl('Collar', 'switch');

        expect(onChange).toHaveBeenLastCalledWith([{}, { breed: 'persian', posture: 'lying', hasCollar: true }]);
    });

    test('hides the selected member', async () => {
        await pressControl('Show', 'switch');

        expect(onChange).toHaveBeenLastCalledWith([{}, { isShown: false }]);
    });
});

describe('a portrait of two', () => {
    const bust = { kind: 'person', age: 'child', hasHat: false, hasGlasses: false, isPortrait: true };

    beforeEach(() => {
        render(<StatefulControls onChange={onChange} drawnLooks={[bust, { ...bust }]} />);
    });

    test('switches to whole figures for an activity', async () => {
        await pressControl('Body', 'radio');
        await pressControl('Scooter', 'radio');

        expect(onChange).toHaveBeenLastCalledWith([{ isPortrait: false, activity: 'scooter' }]);
    });

    test('offers no legwear', async () => {
        await pressControl('Body', 'radio');

        expect(screen.queryByRole('radio', { name: 'Shorts' })).toBeNull();
    });

    test('switches to whole figures for both from either one', async () => {
        await pressControl('2', 'radio');
        await pressControl('Portrait', 'switch');

        expect(onChange).toHaveBeenLastCalledWith([{ isPortrait: false }, {}]);
        expect(screen.getByRole('switch', { name: 'Portrait' })).not.toBeChecked();
    });
});
