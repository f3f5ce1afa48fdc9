export function createQuizApi(httpClient) {
    return {
        /** Resolves to today's `{ date, questions }`. */
        async getQuizDay() {
            const { data } = await httpClient.post('getQuizDay', {});
            return data;
        },

        /** Resolves to today's `{ date, nextQuizInMs, result }`. `result` is null until the user has played. */
        async getQuizResult() {
            const { data } = await httpClient.post('getQuizResult', {});
            return data;
        },

        /** Resolves to the new result, or to the stored one when `date` was already submitted. */
        async submitQuiz({ date, answers, durationMs }) {
            try {
                const { data } = await httpClient.post('submitQuiz', { date, answers, durationMs });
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
