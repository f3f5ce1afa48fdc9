import { readSettings } from '../../src/services/settings';
import { REQUIRED_VARIABLES } from '../support/requiredVariables';

beforeEach(() => {
    Object.assign(process.env, REQUIRED_VARIABLES);
});

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (name) => {
    process.env[name] = '';

    expect(readSettings).toThrow(`The environment variable ${name} is not set`);
});

test('needs no Sentry DSN', () => {
    expect(readSettings().sentryDsn).toBeUndefined();
});
