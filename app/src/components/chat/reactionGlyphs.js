/** The emoji of each name in REACTION_EMOJIS. */
export const REACTION_GLYPHS = {
  heart: "❤️",
  hug: "🤗",
  thumbs_up: "👍",
  strong: "💪",
  pray: "🙏",
};
