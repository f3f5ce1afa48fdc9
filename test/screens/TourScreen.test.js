import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { createFakeAuth } from '../fakes/fakeAuth';
import { createFakeServices } from '../fakes/fakeServices';
import { launchToSignIn } from '../support/accountSteps';
import { launchApp, pressControl, renderApp } from '../support/renderApp';

const CARD_WIDTH = Dimensions.get('window').width;

function createSignedOutServices() {
    return createFakeServices({ auth: createFakeAuth(null) });
}

async function swipeToCard(cardIndex) {
    fireEvent.scroll(await screen.findByLabelText('Tour cards'), {
        nativeEvent: { contentOffset: { x: cardIndex * CARD_WIDTH } },
    });
}

test.each([
    [0, 'Turn a photo into a page'],
    [1, 'Get the lines just right'],
    [2, 'Color with eight tools'],
    [3, 'Print it, keep a streak'],
])('card %i exposes only the heading "%s"', async (cardIndex, expectedTitle) => {
    launchApp(createSignedOutServices());

    await swipeToCard(cardIndex);

    expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
});

test('Next scrolls to the following card', async () => {
    launchApp(createSignedOutServices());
    await swipeToCard(1);

    await pressControl('Next');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 2 * CARD_WIDTH, animated: true });
});

test('Done on the last card leads to Sign-in', async () => {
    launchApp(createSignedOutServices());
    await swipeToCard(3);

    await pressControl('Done');

    expect(await screen.findByLabelText('Sign in with your email')).toBeVisible();
});

test('the second launch starts at Sign-in', async () => {
    const services = await launchToSignIn(createSignedOutServices());
    screen.unmount();

    launchApp(services);

    expect(await screen.findByLabelText('Sign in with your email')).toBeVisible();
});

test('a tour opened from Settings returns to Settings', async () => {
    await renderApp();
    await pressControl('Settings', 'tab');
    await pressControl('Take the tour');

    await pressControl('Skip');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});
