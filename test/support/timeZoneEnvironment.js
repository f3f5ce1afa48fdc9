import SkiaEnvironment from '@shopify/react-native-skia/jestEnv';

/** Adds the global `setTimeZone(name)`. A test cannot set TZ itself, because Jest gives it a copy of process.env. */
export default class TimeZoneEnvironment extends SkiaEnvironment {
    async setup() {
        await super.setup();
        this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
        this.global.setTimeZone = (timeZone) => {
            process.env.TZ = timeZone;
        };
    }

    async teardown() {
        process.env.TZ = this.originalTimeZone;
        await super.teardown();
    }
}
