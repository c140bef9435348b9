import { omitKey } from "../../utils/data/collections.js";

function setReaction(message, [emoji, isActive]) {
  const { reaction_counts: counts, viewer_reactions: emojis } = message;
  if (emojis.includes(emoji) === isActive) return message;
  const count = (counts[emoji] ?? 0) + (isActive ? 1 : -1);
  return {
    ...message,
    reaction_counts:
      count > 0 ? { ...counts, [emoji]: count } : omitKey(counts, emoji),
    viewer_reactions: isActive
      ? [...emojis, emoji]
      : emojis.filter((name) => name !== emoji),
  };
}

/** Returns `message` with the viewer's unconfirmed reactions, `{[messageId]: {[emoji]: isActive}}`. */
export function applyPendingReactions(message, pendingReactions) {
  const reactions = pendingReactions[message.id];
  if (!reactions || message.status !== "visible") return message;
  return Object.entries(reactions).reduce(setReaction, message);
}
