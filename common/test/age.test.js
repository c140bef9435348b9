import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import {
  calculateAge,
  DAY_MS,
  findBirthDateError,
  isCalendarDate,
} from "../index.js";
import { assertProperty } from "./assertProperty.js";

const dateArbitrary = fc.date({
  min: new Date("1900-01-01"),
  max: new Date("2100-12-31"),
  noInvalidDate: true,
});

const formatDate = (time) => new Date(time).toISOString().slice(0, 10);
const padNumber = (value) => String(value).padStart(2, "0");

function countDaysInMonth(year, month) {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  if (month < 1 || month > 12) return 0;
  if (month === 2) return isLeapYear ? 29 : 28;
  return [4, 6, 9, 11].includes(month) ? 30 : 31;
}

describe("isCalendarDate", () => {
  it("agrees with the Gregorian calendar for every month and day from 0 to 32", () => {
    for (const year of [1900, 1999, 2000, 2004]) {
      for (let month = 0; month <= 13; month += 1) {
        for (let day = 0; day <= 32; day += 1) {
          const date = `${year}-${padNumber(month)}-${padNumber(day)}`;
          const expected = day >= 1 && day <= countDaysInMonth(year, month);
          assert.equal(isCalendarDate(date), expected, date);
        }
      }
    }
  });

  it("rejects every format other than YYYY-MM-DD", () => {
    for (const date of [
      "",
      "1990-6-15",
      "90-06-15",
      "06/15/1990",
      "1990-06-15\n",
      "1990-06-15T00:00:00Z",
      undefined,
    ]) {
      assert.equal(isCalendarDate(date), false, JSON.stringify(date));
    }
  });
});

describe("calculateAge", () => {
  it("increments on the birthday and not on the day before", () => {
    assertProperty(
      dateArbitrary,
      fc.integer({ min: 1, max: 120 }),
      (birthTime, age) => {
        const birthDate = formatDate(birthTime);
        const birthday = new Date(birthTime).setUTCFullYear(
          birthTime.getUTCFullYear() + age
        );
        assert.equal(calculateAge(birthDate, formatDate(birthday)), age);
        assert.equal(
          calculateAge(birthDate, formatDate(birthday - DAY_MS)),
          age - 1
        );
      }
    );
  });

  it("turns a February 29 birth 18 on March 1", () => {
    assert.equal(calculateAge("2008-02-29", "2026-02-28"), 17);
    assert.equal(calculateAge("2008-02-29", "2026-03-01"), 18);
  });

  it("uses February 29 itself in a leap year", () => {
    assert.equal(calculateAge("2008-02-29", "2028-02-29"), 20);
    assert.equal(calculateAge("2010-03-01", "2028-02-29"), 17);
  });
});

describe("findBirthDateError", () => {
  for (const [birthDate, expectedError] of [
    ["1990-06-15", null],
    ["2015-01-01", null],
    ["2027-01-07", null],
    ["2027-01-08", "future_date"],
    ["1906-01-08", null],
    ["1906-01-07", "too_old"],
    ["0090-06-15", "too_old"],
    ["1990-02-30", "invalid_date"],
    ["", "invalid_date"],
  ]) {
    it(`returns ${expectedError} for "${birthDate}" on 2027-01-07`, () => {
      assert.equal(findBirthDateError(birthDate, "2027-01-07"), expectedError);
    });
  }
});
