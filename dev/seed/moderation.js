// `messageKey` is the `key` of a message in rooms.js or threads.js.

export const REPORTS = [
  {
    minutesAgo: 21_590,
    memberKey: "rosa",
    messageKey: "oldInsult",
    reason: "harassment",
  },
  {
    minutesAgo: 2688,
    memberKey: "walt",
    messageKey: "insult",
    reason: "harassment",
  },
  {
    minutesAgo: 315,
    memberKey: "lena",
    messageKey: "harassment",
    reason: "harassment",
    note: "I said no and he keeps pushing for my number.",
  },
  { minutesAgo: 188, memberKey: "theo", messageKey: "spam", reason: "spam" },
  {
    minutesAgo: 186,
    memberKey: "priya",
    messageKey: "spam",
    reason: "spam",
    note: "Selling a fake cure.",
  },
  { minutesAgo: 183, memberKey: "sam", messageKey: "spam", reason: "spam" },
  {
    minutesAgo: 30,
    memberKey: "theo",
    messageKey: "selfHarmRisk",
    reason: "self_harm_risk",
    note: "I’m worried about them. Could someone check in?",
  },
];

export const MODERATOR_ACTIONS = [
  {
    minutesAgo: 21_560,
    messageKey: "oldInsult",
    action: "suspend-author",
    reason: "harassment",
    duration: "7_days",
  },
  {
    minutesAgo: 2684,
    messageKey: "insult",
    action: "remove",
    reason: "harassment",
  },
];
