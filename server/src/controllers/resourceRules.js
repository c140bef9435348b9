import {
  BUNDLED_RESOURCES,
  findInvalidResourceField,
  MEETING_RESOURCE_ID,
} from "@porchside/common";

// Closed or superseded lines that many directories still list.
const CLOSED_NUMBERS = [
  "1-800-931-2237",
  "1-833-943-5746",
  "1-800-273-8255",
  "66746",
];

const LIFELINE_RESOURCE = BUNDLED_RESOURCES.find(
  ({ text_number }) => text_number === "988"
);

// These resources cannot be removed, and these fields cannot change.
const FIXED_FIELDS_BY_ID = {
  [LIFELINE_RESOURCE.id]: ["group", "kind", "value", "text_number"],
  [MEETING_RESOURCE_ID]: ["kind"],
};

const FIELD_REQUIREMENTS = {
  label: "one line of 1 to 80 characters",
  value: "an https:// URL",
  text_keyword: "one word of at most 20 characters",
  hours: "one line of at most 60 characters",
  note: "one line of at most 160 characters",
  sort: "an integer from -1000000 to 1000000",
};

/** Returns a short code as digits, and any other US number as 1-NNN-NNN-NNNN. */
function parsePhoneNumber(field, input) {
  const digits = (input ?? "").replace(/^\+(?=1)|[\s().\p{Pd}\p{Cf}]/gu, "");
  const parts = digits.match(/^1?([2-9]\d\d)(\d{3})(\d{4})$/);
  if (!parts && !/^[2-9](\d{2}|\d{4,5})$/.test(digits)) {
    throw new Error(
      `${field} must be a 10-digit US number or a short code, received "${input ?? ""}"`
    );
  }
  const number = parts ? ["1", ...parts.slice(1)].join("-") : digits;
  if (CLOSED_NUMBERS.includes(number))
    throw new Error(`${field} ${number} is a closed or superseded line`);
  return number;
}

/** Returns `input` with normalized numbers, or throws for its first invalid field. */
export function parseResource(input) {
  const { kind, value, text_number } = input;
  if (text_number && kind !== "phone")
    throw new Error(`text_number needs kind phone, received kind ${kind}`);
  const resource = {
    ...input,
    value: kind === "link" ? value : parsePhoneNumber("value", value),
    text_number: text_number && parsePhoneNumber("text_number", text_number),
  };
  const field = findInvalidResourceField(resource);
  if (field) {
    throw new Error(
      `${field} must be ${FIELD_REQUIREMENTS[field]}, received "${input[field] ?? ""}"`
    );
  }
  return resource;
}

export function assertEditable(resource, editedResource) {
  const field = FIXED_FIELDS_BY_ID[resource.id]?.find(
    (name) => editedResource[name] !== resource[name]
  );
  if (field) throw new Error(`${field} of "${resource.label}" is not editable`);
}

export function assertRemovable({ id, label }) {
  if (id in FIXED_FIELDS_BY_ID) throw new Error(`"${label}" cannot be removed`);
}
