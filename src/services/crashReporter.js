import * as Sentry from '@sentry/react-native';
import { scrubCrashEvent } from '../utilities/crashEvent';

/** Starts Sentry when `dsn` is set. Without it, reportError does nothing. */
export function createCrashReporter(dsn) {
    if (dsn) {
        // No replay sample rate is given: even a rate of 0 installs the replay integration.
        Sentry.init({
            dsn,
            sendDefaultPii: false,
            // The privacy policy allows only crash reports. These two would contact Sentry without a crash.
            enableAutoSessionTracking: false,
            sendClientReports: false,
            attachScreenshot: false,
            attachViewHierarchy: false,
            // Breadcrumbs hold console output and request URLs. The native SDKs read this limit too.
            maxBreadcrumbs: 0,
            beforeSend: scrubCrashEvent,
        });
    }

    return {
        reportError(error) {
            Sentry.captureException(error);
        },
    };
}
