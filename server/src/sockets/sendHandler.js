import { sendMessages } from "../controllers/sending.js";
import { sendSchema } from "../schemas/chat.js";
import { parseInput } from "../schemas/parseInput.js";
import { serializeError } from "../serializers/errors.js";
import { createBatchQueue } from "../utils/batchQueue.js";

const MAX_BATCH_SIZE = 100;

/**
 * Returns the `message:send` handler, which batches sends by conversation and
 * resolves after the acknowledgement.
 */
export function createSendHandler(context) {
  const enqueueSend = createBatchQueue(async (conversationId, sends) => {
    const entries = sends.map(({ entry }) => entry);
    const outcomes = await sendMessages(context, conversationId, entries).catch(
      (error) => entries.map(() => ({ error }))
    );
    sends.forEach(({ resolve }, index) => resolve(outcomes[index]));
  }, MAX_BATCH_SIZE);

  async function processSend({ userId, sessionId }, input) {
    await context.rateLimiter.countRequest("requestsPerMember", userId);
    const { conversation_id, ...payload } = parseInput(sendSchema, input);
    const entry = { ...payload, sender_id: userId, session_id: sessionId };
    return new Promise((resolve) =>
      enqueueSend(conversation_id, { entry, resolve })
    );
  }

  return async function handleSend(socketData, eventArguments) {
    const acknowledge =
      typeof eventArguments.at(-1) === "function"
        ? eventArguments.pop()
        : undefined;
    const { message, error } = await processSend(
      socketData,
      eventArguments[0]
    ).catch((error) => ({ error }));
    const result = error
      ? { error: serializeError(error, context.logger) }
      : { message };
    acknowledge?.(result);
  };
}
