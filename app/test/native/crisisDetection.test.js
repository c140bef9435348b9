import { hasCrisisPhrase } from "../../src/utils/crisis/index.js";
import heldOutSet from "./data/crisisHeldOutSet.json";
import tuningSet from "./data/crisisTuningSet.json";

function calculatePromptRate(sentencesByCategory) {
  const sentences = Object.values(sentencesByCategory).flat();
  return sentences.filter(hasCrisisPhrase).length / sentences.length;
}

describe.each([
  ["held-out", heldOutSet],
  ["tuning", tuningSet],
])("on the model-labelled %s set", (name, { crisis, harmless }) => {
  test("matches at least 90% of crisis sentences", () => {
    expect(calculatePromptRate(crisis)).toBeGreaterThanOrEqual(0.9);
  });

  test("matches at most 5% of harmless sentences", () => {
    expect(calculatePromptRate(harmless)).toBeLessThanOrEqual(0.05);
  });
});

test.each([
  ["", false],
  ["this commute is killing me", false],
  ["I’m not suicidal, just tired", false],
  ["I could die of embarrassment. But really, I want to die", true],
  ["I DON’T WANT TO BE HERE ANYMORE", true],
  ["i wanna k*ll myslef", true],
  [`${"a long day. ".repeat(160)}i want to dieeee`, true],
])("classifies case %#", (text, expectedResult) => {
  expect(hasCrisisPhrase(text)).toBe(expectedResult);
});
