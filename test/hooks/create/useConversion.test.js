import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createConverter } from '../../../src/graphics/lineArt/converter';
import { useConversion } from '../../../src/hooks/create/useConversion';
import { ServicesContext } from '../../../src/hooks/useServices';
import { FILTER_PRESETS } from '../../../src/utilities/create/filterPresets';
import { DEFAULT_FRAMING } from '../../../src/utilities/create/framing';
import { createFakeServices } from '../../fakes/fakeServices';
import { createSolidImage } from '../../support/solidImage';

jest.mock('../../../src/graphics/lineArt/converter');

function renderConversion(initialFilter) {
    const image = createSolidImage('red');
    const services = createFakeServices();
    return renderHook((filter) => useConversion(image, DEFAULT_FRAMING, filter), {
        initialProps: initialFilter,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
}

/** The first converter rejects every call, and later ones succeed. */
async function renderFailedConversion() {
    const failedConverter = { convert: () => Promise.reject(new Error('Cannot read pixels')), dispose: jest.fn() };
    createConverter.mockReturnValueOnce(failedConverter);
    createConverter.mockReturnValue({ convert: async () => ({ lineArt: 'retried' }), dispose() {} });
    const { result } = renderConversion(FILTER_PRESETS.simple);
    await waitFor(() => expect(result.current.hasFailed).toBe(true));
    return { result, failedConverter };
}

test('ignores a conversion that finishes after a newer one', async () => {
    const resolvers = [];
    createConverter.mockReturnValue({ convert: () => new Promise((resolve) => resolvers.push(resolve)), dispose() {} });
    const { result, rerender } = renderConversion(FILTER_PRESETS.simple);
    rerender(FILTER_PRESETS.detailed);

    await act(async () => resolvers[1]({ lineArt: 'detailed' }));
    await act(async () => resolvers[0]({ lineArt: 'simple' }));

    expect(result.current.result).toEqual({ lineArt: 'detailed' });
});

test('retries a failed conversion with a new converter', async () => {
    const { result } = await renderFailedConversion();

    await act(async () => result.current.retryConversion());

    expect(result.current).toMatchObject({ hasFailed: false, result: { lineArt: 'retried' } });
});

test('disposes of the failed converter on a retry', async () => {
    const { result, failedConverter } = await renderFailedConversion();

    await act(async () => result.current.retryConversion());

    expect(failedConverter.dispose).toHaveBeenCalledTimes(1);
});
