import Banner from '../components/Banner';
import LoadingView from '../components/LoadingView';
import AnswerList from '../components/quiz/AnswerList';
import QuizFailure from '../components/quiz/QuizFailure';
import QuizIntro from '../components/quiz/QuizIntro';
import QuizResult from '../components/quiz/QuizResult';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import { useQuizResult } from '../hooks/quiz/useQuizResult';
import { useQuizSubmission } from '../hooks/quiz/useQuizSubmission';
import { useStartQuiz } from '../hooks/quiz/useStartQuiz';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useIsOnline } from '../hooks/useIsOnline';
import { useStoreState } from '../hooks/useStoreState';
import { addDays } from '../utilities/localDate';
import { formatRankWithPercentile } from '../utilities/quiz/quizFormat';

const COUNTDOWN_INTERVAL_MS = 10_000;
const OFFLINE_ERROR = { kind: 'offline' };
const LOADING_MESSAGE = 'Mixing today’s colors…';

function UnplayedQuiz({ date }) {
    const { query: previousQuery, result: previousResult } = useQuizResult({ date: addDays(date, -1) });
    const hasExpiredAttempt = useStoreState('quizAttempt', (state) => state.attempt?.status === 'expired');
    const [startQuiz, start] = useStartQuiz();

    // A banner that arrived later would move the Start button.
    if (!previousQuery.isFetched) {
        return <LoadingView message={LOADING_MESSAGE} />;
    }
    return (
        <>
            {hasExpiredAttempt && (
                <Banner message="Your last quiz closed before we could send your answers. Here’s a new one." />
            )}
            {previousResult && (
                <Banner
                    icon="podium"
                    message={`Your last quiz: ${previousResult.score} points · ${formatRankWithPercentile(previousResult)}. A new one is ready.`}
                />
            )}
            {start.isError && (
                <Banner
                    tone="error"
                    message={start.error.kind === 'offline' ? 'You’re offline.' : 'We couldn’t start the quiz.'}
                    actionLabel="Try again"
                    onAction={() => startQuiz()}
                />
            )}
            <QuizIntro isStarting={start.isPending} onStart={startQuiz} />
            {previousResult && <AnswerList title="Your last answers" answers={previousResult.answers} />}
        </>
    );
}

function QuizContent({ onOpenLibrary }) {
    const isOnline = useIsOnline();
    const currentTime = useCurrentTime(COUNTDOWN_INTERVAL_MS);
    const { query, result, isStartedElsewhere, nextQuizAt } = useQuizResult();
    const submission = useQuizSubmission();
    const isCurrent = nextQuizAt !== null && currentTime < nextQuizAt;
    const libraryAction = { actionLabel: 'Color a page', onAction: onOpenLibrary };

    if (result && isCurrent) {
        return (
            <>
                {!isOnline && (
                    <Banner icon="wifi-off" tone="warning" message="You’re offline. Your place may have changed." />
                )}
                <QuizResult
                    result={result}
                    nextQuizInMs={nextQuizAt - currentTime}
                    canRefresh={isOnline}
                    isRefreshing={query.isFetching}
                    hasRefreshFailed={query.isError}
                    onRefresh={query.refetch}
                />
            </>
        );
    }
    if (!isOnline) {
        return <QuizFailure error={OFFLINE_ERROR} hasUnsentAnswers={submission.hasUnsentAnswers} {...libraryAction} />;
    }
    if (submission.hasUnsentAnswers) {
        return submission.error ? (
            <QuizFailure error={submission.error} hasUnsentAnswers onAction={submission.retryNow} />
        ) : (
            <LoadingView message="Adding up your score…" />
        );
    }
    if (!isCurrent) {
        return query.isError && !query.isFetching ? (
            <QuizFailure error={query.error} onAction={query.refetch} />
        ) : (
            <LoadingView message={LOADING_MESSAGE} />
        );
    }
    if (isStartedElsewhere) {
        return (
            <StateView
                icon="tablet-cellphone"
                title="Started on another device"
                message="You get one try a day. Open Linnet on the device where you started, and your score will appear here too."
                {...libraryAction}
            />
        );
    }
    return <UnplayedQuiz date={query.data.date} />;
}

export default function QuizScreen({ navigation }) {
    return (
        <Screen title="Color Quiz" isScrollable>
            <QuizContent onOpenLibrary={() => navigation.navigate('Library')} />
        </Screen>
    );
}
