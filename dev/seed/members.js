/** Each member signs in as KEY@example.test. A `description` marks a suggested login. */
export const SAMPLE_MEMBERS = {
  moderator: {
    displayName: "June_W",
    joinedDaysAgo: 200,
    role: "moderator",
    description: "A moderator with three reported messages to review",
  },
  theo: { displayName: "slow_sunday", joinedDaysAgo: 160 },
  rosa: { displayName: "marigold", joinedDaysAgo: 130 },
  maya: {
    displayName: "quiet_river",
    joinedDaysAgo: 95,
    description:
      "A member with unread rooms, two threads and a message request",
  },
  walt: { displayName: "north_trail", joinedDaysAgo: 80 },
  priya: { displayName: "tea_and_tabs", joinedDaysAgo: 60 },
  sam: { displayName: "SamDraws", joinedDaysAgo: 45 },
  lena: { displayName: "paper_lantern", joinedDaysAgo: 35 },
  rick: {
    displayName: "plain_talk",
    joinedDaysAgo: 30,
    description: "A member with a removed message and a past suspension",
  },
  eli: { displayName: "night_owl_eli", joinedDaysAgo: 20 },
  noor: { displayName: "small_steps", joinedDaysAgo: 2 },
  spammer: { displayName: "calm_deals", joinedDaysAgo: 1 },
};

export const getSampleEmail = (memberKey) => `${memberKey}@example.test`;

export const TEST_LOGINS = ["maya", "moderator", "rick"].map((memberKey) => ({
  email: getSampleEmail(memberKey),
  description: SAMPLE_MEMBERS[memberKey].description,
}));
