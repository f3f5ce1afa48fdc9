import Banner from '../components/Banner';
import LoadingView from '../components/LoadingView';
import AnswerList from '../components/quiz/AnswerList';
import QuizFailure from '../components/quiz/QuizFailure';
import QuizIntro from '../components/quiz/QuizIntro';
import QuizResult from '../components/quiz/QuizResult';
import Screen from '../components/Screen';
import { useStartQuiz } from '../hooks/quiz/useStartQuiz';
import { useTodayQuiz } from '../hooks/quiz/useTodayQuiz';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useIsOnline } from '../hooks/useIsOnline';
import { useStoreState } from '../hooks/useStoreState';
import { formatRankWithPercentile } from '../utilities/quiz/quizFormat';

const COUNTDOWN_INTERVAL_MS = 10_000;
// Every fetch of a result counts the day's players on the server.
const RANK_MAX_AGE_MS = 5 * 60_000;
const OFFLINE_ERROR = { kind: 'offline' };

function QuizContent({ onOpenLibrary }) {
    const isOnline = useIsOnline();
    const currentTime = useCurrentTime(COUNTDOWN_INTERVAL_MS);
    const { query, result, previousResult, nextQuizAt } = useTodayQuiz({ maxAgeMs: RANK_MAX_AGE_MS });
    const { attempt, submitError, submitAttempt } = useStoreState('quizAttempt');
    const start = useStartQuiz();
    const hasUnsentAnswers = attempt?.status === 'finished';

    if (result && currentTime < nextQuizAt) {
        return (
            <>
                {!isOnline && (
                    <Banner icon="wifi-off" tone="warning" message="You’re offline. Your place may have changed." />
                )}
                <QuizResult result={result} nextQuizInMs={nextQuizAt - currentTime} />
            </>
        );
    }
    if (!isOnline) {
        return (
            <QuizFailure
                error={OFFLINE_ERROR}
                hasUnsentAnswers={hasUnsentAnswers}
                actionLabel="Color a page"
                onAction={onOpenLibrary}
            />
        );
    }
    if (hasUnsentAnswers) {
        return submitError ? (
            <QuizFailure error={submitError} hasUnsentAnswers onAction={submitAttempt} />
        ) : (
            <LoadingView message="Adding up your score…" />
        );
    }
    if (query.isError && !query.isFetching) {
        return <QuizFailure error={query.error} onAction={query.refetch} />;
    }
    if (!query.isSuccess || currentTime >= nextQuizAt) {
        return <LoadingView message="Mixing today’s colors…" />;
    }
    return (
        <>
            {attempt?.status === 'expired' && (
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
                    onAction={() => start.mutate()}
                />
            )}
            <QuizIntro isStarting={start.isPending} onStart={start.mutate} />
            {previousResult && <AnswerList title="Your last answers" answers={previousResult.answers} />}
        </>
    );
}

export default function QuizScreen({ navigation }) {
    return (
        <Screen title="Color Quiz" isScrollable>
            <QuizContent onOpenLibrary={() => navigation.navigate('Library')} />
        </Screen>
    );
}
