export const RESOURCE_GROUPS = ["crisis", "talk", "specific"];
export const RESOURCE_KINDS = ["phone", "sms", "link"];

const PHONE_NUMBER_PATTERN = /^\d[\d-]{1,14}\d$/;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/@]+\.[^\s/@]+([/?#]\S*)?$/;

function createResource(sort, group, label, kind, value, details) {
  return {
    id: `00000000-0000-4000-8000-${String(sort).padStart(12, "0")}`,
    group,
    label,
    kind,
    value,
    text_number: null,
    text_keyword: null,
    hours: null,
    note: null,
    sort,
    ...details,
  };
}

const MEETING_RESOURCE = createResource(
  60,
  "talk",
  "Community meeting",
  "link",
  null
);

/** The only resource whose `value` may be null: no meeting is scheduled. */
export const MEETING_RESOURCE_ID = MEETING_RESOURCE.id;

/** Ships in the app for offline use and fills a new database. */
export const BUNDLED_RESOURCES = [
  createResource(
    10,
    "crisis",
    "988 Suicide & Crisis Lifeline",
    "phone",
    "988",
    {
      text_number: "988",
      hours: "24/7",
      note: "Press 2 for Spanish. TTY: 711, then 988.",
    }
  ),
  createResource(20, "crisis", "Crisis Text Line", "sms", "741741", {
    text_keyword: "HOME",
    hours: "24/7",
  }),
  createResource(30, "crisis", "Veterans Crisis Line", "phone", "988", {
    text_number: "838255",
    hours: "24/7",
    note: "Dial 988, then press 1.",
  }),
  createResource(
    40,
    "crisis",
    "The Trevor Project",
    "phone",
    "1-866-488-7386",
    {
      text_number: "678678",
      text_keyword: "START",
      hours: "24/7",
      note: "For LGBTQ+ people under 25.",
    }
  ),
  createResource(
    50,
    "talk",
    "Find a warmline",
    "link",
    "https://warmline.org",
    { note: "Peer support by phone." }
  ),
  MEETING_RESOURCE,
  createResource(70, "talk", "NAMI HelpLine", "phone", "1-800-950-6264", {
    hours: "Mon–Fri, 10 am–10 pm ET",
    note: "Not a crisis line.",
  }),
  createResource(80, "talk", "Trans Lifeline", "phone", "1-877-565-8860", {
    hours: "Mon–Fri, 1–9 pm ET",
  }),
  createResource(
    90,
    "specific",
    "SAMHSA National Helpline",
    "phone",
    "1-800-662-4357",
    {
      hours: "24/7",
      note: "Treatment referrals.",
    }
  ),
  createResource(
    100,
    "specific",
    "National Domestic Violence Hotline",
    "phone",
    "1-800-799-7233",
    {
      text_number: "88788",
      text_keyword: "START",
      hours: "24/7",
    }
  ),
  createResource(
    110,
    "specific",
    "RAINN Sexual Assault Hotline",
    "phone",
    "1-800-656-4673",
    { hours: "24/7" }
  ),
  createResource(
    120,
    "specific",
    "National Maternal Mental Health Hotline",
    "phone",
    "1-833-852-6262",
    {
      text_number: "1-833-852-6262",
      hours: "24/7",
    }
  ),
  createResource(
    130,
    "specific",
    "Disaster Distress Helpline",
    "phone",
    "1-800-985-5990",
    {
      text_number: "1-800-985-5990",
      hours: "24/7",
    }
  ),
  createResource(140, "specific", "Poison Help", "phone", "1-800-222-1222", {
    hours: "24/7",
  }),
];

function matchesPattern(pattern, value) {
  return typeof value === "string" && pattern.test(value);
}

/** Returns the name of the first invalid field of `resource`, or null. */
export function findInvalidResourceField(resource) {
  const isOptionalMatch = (field, pattern) =>
    resource[field] === null || matchesPattern(pattern, resource[field]);
  if (typeof resource?.id !== "string") return "id";
  const valuePattern =
    resource.kind === "link" ? HTTPS_URL_PATTERN : PHONE_NUMBER_PATTERN;
  const validityByField = {
    group: RESOURCE_GROUPS.includes(resource.group),
    label: matchesPattern(/^\S.{0,79}$/, resource.label),
    kind: RESOURCE_KINDS.includes(resource.kind),
    value:
      matchesPattern(valuePattern, resource.value) ||
      (resource.id === MEETING_RESOURCE_ID && resource.value === null),
    text_number: isOptionalMatch("text_number", PHONE_NUMBER_PATTERN),
    text_keyword: isOptionalMatch("text_keyword", /^\w{1,20}$/),
    hours: isOptionalMatch("hours", /^.{1,60}$/),
    note: isOptionalMatch("note", /^.{1,160}$/),
    sort:
      Number.isInteger(resource.sort) && Math.abs(resource.sort) <= 1_000_000,
  };
  return (
    Object.keys(validityByField).find((field) => !validityByField[field]) ??
    null
  );
}
