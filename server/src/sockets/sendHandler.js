import { sendMessages } from "../controllers/sending.js";
import { sendSchema } from "../schemas/chat.js";
import { parseInput } from "../schemas/parseInput.js";
import { serializeError } from "../serializers/errors.js";
import { createBatchQueue } from "../utils/batchQueue.js";

const MAX_BATCH_SIZE = 100;

/** Returns the `message:send` handler, which batches sends by conversation. */
export function createSendHandler(context) {
  function sendAcknowledgement(acknowledge, { message, error }) {
    const result = error
      ? { error: serializeError(error, context.logger) }
      : { message };
    acknowledge?.(result);
  }

  const enqueueSend = createBatchQueue(async (conversationId, sends) => {
    const entries = sends.map(({ entry }) => entry);
    const outcomes = await sendMessages(context, conversationId, entries).catch(
      (error) => entries.map(() => ({ error }))
    );
    sends.forEach(({ acknowledge }, index) =>
      sendAcknowledgement(acknowledge, outcomes[index])
    );
  }, MAX_BATCH_SIZE);

  return async function handleSend({ userId, sessionId }, eventArguments) {
    const acknowledge =
      typeof eventArguments.at(-1) === "function"
        ? eventArguments.pop()
        : undefined;
    try {
      await context.rateLimiter.countRequest("requestsPerMember", userId);
      const { conversation_id, ...payload } = parseInput(
        sendSchema,
        eventArguments[0]
      );
      const entry = { ...payload, sender_id: userId, session_id: sessionId };
      enqueueSend(conversation_id, { entry, acknowledge });
    } catch (error) {
      sendAcknowledgement(acknowledge, { error });
    }
  };
}
