import StateView from '../StateView';

function describeFailure(error, hasUnsentAnswers) {
    if (error.kind === 'offline') {
        return {
            icon: 'wifi-off',
            title: 'You’re offline',
            message: hasUnsentAnswers
                ? 'Your answers are saved. We’ll send them when you’re back online.'
                : 'Connect to the internet for today’s quiz.',
        };
    }
    if (error.code === 'premium-required') {
        return {
            icon: 'crown-outline',
            title: 'The quiz needs Premium',
            message: 'We couldn’t find an active subscription. You can check yours in Settings.',
        };
    }
    if (hasUnsentAnswers) {
        return {
            icon: 'cloud-alert-outline',
            title: 'We couldn’t send your answers',
            message: 'They’re saved on this device, and we’ll keep trying.',
        };
    }
    return {
        icon: 'cloud-alert-outline',
        title: 'We couldn’t load the quiz',
        message: 'Please try again in a moment.',
    };
}

/** `error` has the `kind` and `code` of a RequestError. `onAction` retries unless `actionLabel` says otherwise. */
export default function QuizFailure({ error, hasUnsentAnswers, actionLabel = 'Try again', onAction }) {
    return <StateView {...describeFailure(error, hasUnsentAnswers)} actionLabel={actionLabel} onAction={onAction} />;
}
