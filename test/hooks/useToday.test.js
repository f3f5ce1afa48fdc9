import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../src/hooks/useServices';
import { useToday } from '../../src/hooks/useToday';
import { createFakeLifecycle } from '../fakes/fakeSystemState';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function renderToday() {
    const services = { lifecycle: createFakeLifecycle() };
    const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
    return renderHook(useToday, { wrapper }).result;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T23:59') }));
afterEach(() => jest.useRealTimers());

test('changes at midnight', () => {
    const result = renderToday();

    act(() => jest.advanceTimersByTime(MINUTE_MS));

    expect(result.current).toBe('2027-01-11');
});

test('changes again at the following midnight', () => {
    const result = renderToday();
    act(() => jest.advanceTimersByTime(MINUTE_MS));

    act(() => jest.advanceTimersByTime(DAY_MS));

    expect(result.current).toBe('2027-01-12');
});
