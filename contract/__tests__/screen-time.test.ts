import fc from "fast-check";

import { parseHours, sumHours, surveyAnswerInputSchema } from "../src/screen-time";

test.each([
  ["3.5", 3.5],
  ["3,5", 3.5],
  [" 12 ", 12],
  [",25", 0.25],
  ["2,", 2],
  ["", 0],
  [1.1, 1.1],
])("parseHours reads %p as %p", (input, expected) => {
  expect(parseHours(input)).toBe(expected);
});

test.each(["-1", "1e1", "0x1", "1,2,3", "1:30", "1.234", "two", -0.5, 1e-7])(
  "parseHours refuses %p",
  (input) => {
    expect(parseHours(input)).toBeNaN();
  },
);

test("sumHours is exact where floating point is not", () => {
  expect(sumHours([1.1, 5.3, 9.8, 7.8])).toBe(24);
});

test("an answer is valid exactly when its total is at most 24 hours", () => {
  const hundredths = fc.integer({ min: 1, max: 799 });
  const excess = fc.integer({ min: -2, max: 2 });
  fc.assert(
    fc.property(hundredths, hundredths, hundredths, excess, (games, social, video, excessCount) => {
      const study = 2400 - games - social - video + excessCount;
      const hoursByCategory = {
        games: games / 100,
        social: social / 100,
        video: video / 100,
        study: study / 100,
      };

      const result = surveyAnswerInputSchema.safeParse({ hoursByCategory, bedtimeUse: true });

      expect(result.success).toBe(excessCount <= 0);
    }),
  );
});
