import {
  calculateAge,
  findBirthDateError,
  MAX_AGE,
  MIN_AGE,
} from "@porchside/common";

import { runTransaction } from "../gateways/database.js";
import { hasFilteredTerm } from "../queries/filteredTerms.js";
import { insertRoomCursors } from "../queries/readCursors.js";
import { deletePendingUser, updateAgreement } from "../queries/users.js";
import { serializeUser } from "../serializers/users.js";
import { RequestError } from "../utils/RequestError.js";
import { formatCalendarDate } from "../utils/time.js";
import { normalizeNameWords } from "../utils/words.js";
import { inheritSuspension, restrictEmail } from "./emailRestrictions.js";
import { lockViewer } from "./locking.js";

// The first US time zone to reach each date.
const LATEST_DATE_TIME_ZONE = "Pacific/Guam";

const BIRTH_DATE_ERRORS = {
  invalid_date: "birth_date must be a calendar date in the form YYYY-MM-DD",
  future_date: "birth_date must not be in the future",
  too_old: `birth_date must give an age of at most ${MAX_AGE}`,
};

/** Returns "under_18", "outside_us" or null. Throws when the date is implausible. */
function findRefusalCode({ birth_date, time_zone, us_confirmed }, now) {
  const [currentDate] = [time_zone, LATEST_DATE_TIME_ZONE]
    .map((timeZone) => formatCalendarDate(now, timeZone))
    .sort();
  const birthDateError = findBirthDateError(birth_date, currentDate);
  if (birthDateError) {
    throw new RequestError("invalid_request", {
      message: BIRTH_DATE_ERRORS[birthDateError],
      field: "birth_date",
    });
  }
  if (calculateAge(birth_date, currentDate) < MIN_AGE) return "under_18";
  return us_confirmed ? null : "outside_us";
}

async function activateUser(
  context,
  transaction,
  userId,
  { display_name, birth_date }
) {
  if (await hasFilteredTerm(transaction, normalizeNameWords(display_name))) {
    throw new RequestError("filtered_content", {
      message: "That name includes a word we don’t allow here. Try another.",
      field: "display_name",
    });
  }
  const user = await updateAgreement(transaction, {
    userId,
    displayName: display_name,
    birthDate: birth_date,
    now: context.clock.now(),
  });
  if (!user)
    throw new RequestError("duplicate_display_name", { field: "display_name" });
  await insertRoomCursors(transaction, userId);
  return inheritSuspension(context, transaction, user);
}

/** Completes sign-up, or closes the account. A repeat after success changes nothing. */
export async function acceptAgreement(context, viewer, agreement) {
  const now = context.clock.now();
  const refusalCode = findRefusalCode(agreement, now);
  const member = await runTransaction(context.pool, async (transaction) => {
    const [user] = await lockViewer(transaction, viewer);
    if (user.agreed_at !== null) return user;
    if (!refusalCode)
      return activateUser(context, transaction, user.id, agreement);
    await restrictEmail(context, transaction, user, refusalCode);
    await deletePendingUser(transaction, user.id);
    return null;
  });
  if (!member) throw new RequestError(refusalCode);
  return { user: serializeUser(member, now) };
}
