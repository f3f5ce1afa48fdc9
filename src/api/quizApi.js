export function createQuizApi(httpClient) {
    return {
        /** Starts today's attempt under `attemptId`, and resolves to `{ date, questions }`. */
        async getQuizDay({ attemptId }) {
            const { data } = await httpClient.post('getQuizDay', { attemptId });
            return data;
        },

        /** Resolves to `{ date, nextQuizInMs, result, isStartedElsewhere }`. `date` defaults to today. */
        async getQuizResult({ date, attemptId }) {
            const { data } = await httpClient.post('getQuizResult', { date, attemptId });
            return data;
        },

        /** Resolves to the new result, or to the stored one when `date` was already submitted. */
        async submitQuiz({ attemptId, date, answers, durationMs }) {
            try {
                const { data } = await httpClient.post('submitQuiz', { attemptId, date, answers, durationMs });
                return data;
            } catch (error) {
                if (error.code === 'already-submitted') {
                    return error.data.result;
                }
                throw error;
            }
        },
    };
}
