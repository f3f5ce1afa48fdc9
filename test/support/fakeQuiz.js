import { act } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { SAMPLE_QUIZ_DAY, SAMPLE_RESULT } from './sampleQuiz';

export const NEXT_DAY = { date: '2027-03-15', nextQuizInMs: 86_400_000, result: null };

/** Starts fake timers an hour before NEXT_DAY, and returns fake services that serve the sample quiz. */
export function setUpFakeQuiz() {
    jest.useFakeTimers({ now: new Date('2027-03-14T23:00:00Z') });
    const services = createFakeServices();
    services.api.quiz.getQuizDay.mockResolvedValue(SAMPLE_QUIZ_DAY);
    services.api.quiz.submitQuiz.mockResolvedValue(SAMPLE_RESULT);
    return services;
}

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
