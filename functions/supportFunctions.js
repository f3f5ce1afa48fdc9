import { createSupportConsoleController } from './controller/supportConsoleController.js';
import { createSupportController } from './controller/supportController.js';
import { createSupportRepository } from './repository/supportRepository.js';
import { createSupportService } from './service/supportService.js';

export function createSupportFunctions({ firestore, getSettings, createEndpoint, rateLimiter }) {
    const supportService = createSupportService({ supportRepository: createSupportRepository(firestore), rateLimiter });
    return {
        ...createSupportController({ createEndpoint, supportService }),
        ...createSupportConsoleController({ getSettings }),
    };
}
