import { useState } from "react";

import { createAgreementFields, findFieldErrors } from "./agreementFields.js";

const INITIAL_VALUES = {
  birth_date: { month: "", day: "", year: "" },
  us_confirmed: null,
  display_name: "",
  accepted_expectations: false,
  accepted_disclaimer: false,
};

// Further input can resolve these, so they appear only after a submit attempt.
const DEFERRED_ERROR_CODES = [
  "incomplete_date",
  "missing_answer",
  "too_short",
  "reserved",
  "missing_expectations",
  "missing_disclaimer",
];

/** The values and error codes of the Age & Agreement form, keyed by API field. */
export function useAgreementForm() {
  const [values, setValues] = useState(INITIAL_VALUES);
  const [isValidated, setIsValidated] = useState(false);
  const [nameRejection, setNameRejection] = useState(null);
  const fields = createAgreementFields(values);
  const errorEntries = Object.entries({
    ...findFieldErrors(fields),
    ...(nameRejection?.name === fields.display_name && {
      display_name: nameRejection.code,
    }),
  }).filter(([, code]) => code);

  return {
    values,
    fields,
    hasFailedValidation: isValidated && errorEntries.length > 0,
    errorCodes: Object.fromEntries(
      errorEntries.filter(
        ([, code]) => isValidated || !DEFERRED_ERROR_CODES.includes(code)
      )
    ),
    setValue: (name, value) =>
      setValues((previousValues) => ({ ...previousValues, [name]: value })),
    /** Marks the current display name with the server's error `code`. */
    rejectDisplayName: (code) =>
      setNameRejection({ name: fields.display_name, code }),
    /** Shows every error. Returns the name of the first invalid field, if any. */
    validateFields() {
      setIsValidated(true);
      return errorEntries[0]?.[0];
    },
  };
}
