import { z } from 'zod';
import { ApiError } from '../apiError.js';
import { MAX_MESSAGE_LENGTH, VISIBLE_CHARACTER_PATTERN } from '../service/supportService.js';

// userId becomes a segment of a document path.
const userIdSchema = z.string().regex(/^[a-z\d][\w-]{0,127}$/i);

// UTF-8 cannot encode a lone surrogate, so it becomes U+FFFD before it reaches Firestore.
const textSchema = z.string().overwrite((text) => text.toWellFormed());

const sequenceSchema = z.int().min(0);

const messageSchema = z.object({
    id: z.uuid().toLowerCase(),
    body: textSchema
        .trim()
        .regex(VISIBLE_CHARACTER_PATTERN, 'must have a visible character')
        .refine((body) => [...body].length <= MAX_MESSAGE_LENGTH, `must have at most ${MAX_MESSAGE_LENGTH} characters`),
});

const messageCursorSchema = z
    .object({ before: z.int().min(1).optional(), after: sequenceSchema.optional() })
    .refine(({ before, after }) => before === undefined || after === undefined, 'before and after are exclusive');

const inboxCursorSchema = z.object({ cursor: textSchema.max(200).optional() });

export function createSupportController({ createEndpoint, supportService }) {
    function createAgentEndpoint(bodySchema, handleRequest) {
        return createEndpoint({ bodySchema }, (request) => {
            if (request.claims.supportAgent !== true) {
                throw new ApiError(403, 'agent-required', 'The ID token must have the claim supportAgent: true');
            }
            return handleRequest(request);
        });
    }

    return {
        postSupportMessage: createEndpoint({ bodySchema: messageSchema }, async ({ claims, body }) => ({
            message: await supportService.postMessage(claims, body),
        })),

        listSupportMessages: createEndpoint({ bodySchema: messageCursorSchema }, async ({ uid, body }) => ({
            messages: await supportService.listMessages(uid, body),
        })),

        listSupportThreads: createAgentEndpoint(inboxCursorSchema, ({ body }) =>
            supportService.listThreads(body.cursor),
        ),

        listThreadMessages: createAgentEndpoint(
            messageCursorSchema.safeExtend({ userId: userIdSchema }),
            async ({ body }) => ({
                messages: await supportService.listMessages(body.userId, body),
            }),
        ),

        postSupportReply: createAgentEndpoint(
            messageSchema.extend({ userId: userIdSchema, lastSeenSequence: sequenceSchema.optional() }),
            async ({ uid, body }) => ({
                message: await supportService.postReply(uid, body),
            }),
        ),

        resolveSupportThread: createAgentEndpoint(
            z.object({ userId: userIdSchema, lastSeenSequence: sequenceSchema }),
            ({ body }) => supportService.resolveThread(body),
        ),
    };
}
