import { Quote } from "#components";
import { useQuote } from "#hooks";

/** The live quote in `reply`, a Message or queue entry. `onPress` receives the original's id. */
export function ReplyQuote({ reply, onPress, ...props }) {
  const originalId = reply.reply_to_message_id;
  const quote = useQuote(reply.conversation_id, originalId);
  return <Quote {...quote} {...props} onPress={() => onPress(originalId)} />;
}
