import { act, renderHook } from '@testing-library/react-native';
import { createConverter } from '../../src/graphics/lineArt/converter';
import { useConversion } from '../../src/hooks/create/useConversion';
import { ServicesContext } from '../../src/hooks/useServices';
import { FILTER_PRESETS } from '../../src/utilities/filterPresets';
import { DEFAULT_FRAMING } from '../../src/utilities/framing';
import { createFakeServices } from '../fakes/fakeServices';
import { createSolidImage } from '../support/solidImage';

jest.mock('../../src/graphics/lineArt/converter');

test('ignores a conversion that finishes after a newer one', async () => {
    const resolvers = [];
    createConverter.mockReturnValue({ convert: () => new Promise((resolve) => resolvers.push(resolve)), dispose() {} });
    const image = createSolidImage('red');
    const services = createFakeServices();
    const { result, rerender } = renderHook((filter) => useConversion(image, DEFAULT_FRAMING, filter), {
        initialProps: FILTER_PRESETS.simple,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    rerender(FILTER_PRESETS.detailed);

    await act(async () => resolvers[1]({ lineArt: 'detailed' }));
    await act(async () => resolvers[0]({ lineArt: 'simple' }));

    expect(result.current.result).toEqual({ lineArt: 'detailed' });
});
