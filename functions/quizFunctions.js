import { createQuizController } from './controller/quizController.js';
import { createQuizRepository } from './repository/quizRepository.js';
import { createQuizService } from './service/quizService.js';

export function createQuizFunctions({ firestore, createEndpoint, entitlementService }) {
    const quizService = createQuizService({ quizRepository: createQuizRepository(firestore) });
    return createQuizController({ createEndpoint, entitlementService, quizService });
}
