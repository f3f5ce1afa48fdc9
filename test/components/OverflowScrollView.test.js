import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import OverflowScrollView from '../../src/components/OverflowScrollView';

const queryIndicator = () => screen.queryByText(/^More/, { includeHiddenElements: true });
const sendEvent = (...args) => fireEventAsync(screen.getByText('Controls'), ...args);

async function renderContent(contentHeight) {
    render(
        <OverflowScrollView>
            <Text>Controls</Text>
        </OverflowScrollView>,
    );
    await sendEvent('layout', { nativeEvent: { layout: { height: 200 } } });
    await sendEvent('contentSizeChange', 300, contentHeight);
}

test('shows no indicator when the content fits', async () => {
    await renderContent(200);

    expect(queryIndicator()).toBeNull();
});

test('says that more lies below', async () => {
    await renderContent(260);

    expect(queryIndicator()).toHaveTextContent('More below');
});

test('says that more lies above at the end', async () => {
    await renderContent(260);

    await sendEvent('scroll', { nativeEvent: { contentOffset: { y: 79 } } });

    expect(queryIndicator()).toHaveTextContent('More above');
});
