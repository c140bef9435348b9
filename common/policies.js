// Text that both the app and the server's public pages show.

export const DISCLAIMER =
  "Porchside is not a healthcare provider, counseling service or crisis line. Members are peers, not professionals.";

export const CRISIS_GUIDANCE =
  "In a crisis, call or text 988. In an emergency, call 911.";

export const COMMUNITY_EXPECTATIONS = [
  {
    id: "kindness",
    title: "Be kind",
    body: "People come here on hard days. No harassment, hate, threats or shaming.",
  },
  {
    id: "experience",
    title: "Share experience, not prescriptions",
    body: "Say what has helped you. Don’t diagnose anyone or tell them to start or stop a treatment.",
  },
  {
    id: "safety",
    title: "Talk about pain safely",
    body: "It’s okay to say that you’re struggling, even with thoughts of suicide. Leave out methods and graphic details, never encourage harm, and mark heavy messages as sensitive.",
  },
  {
    id: "privacy",
    title: "Protect each other’s privacy",
    body: "What is shared here stays here. Don’t post or ask for full names, addresses or phone numbers.",
  },
  {
    id: "content",
    title: "No sexual content, selling or spam",
    body: "This is not a place for dating, explicit photos, promotion or asking for money.",
  },
  {
    id: "eligibility",
    title: "Adults in the US only",
    body: "You must be 18 or over and in the United States.",
  },
  {
    id: "moderation",
    title: "Look out for each other",
    body: "Report a message that worries you, and block anyone you don’t want to hear from. Moderators can remove messages and suspend accounts. They always say why, and you can appeal.",
  },
];

/** How long the operator may keep a backup. The privacy page promises it. */
export const BACKUP_RETENTION_DAYS = 7;

/** Paths of the server's public pages. */
export const PUBLIC_PAGE_PATHS = {
  privacy: "/privacy",
  terms: "/terms",
  childSafety: "/child-safety",
  contact: "/contact",
  deleteAccount: "/delete-account",
};
