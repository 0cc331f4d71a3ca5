import { i18n } from "../../src/i18n/i18n";
import { formatDate, preventClassNameBreaks } from "../../src/utils/format";

test.each([
  ["en", "Friday 8 January"],
  ["tr", "8 Ocak Cuma"],
])("in %s a date with its weekday is %s", async (locale, expected) => {
  await i18n.changeLanguage(locale);

  expect(formatDate("2027-01-08", "weekday")).toBe(expected);
});

test("only a class name's hyphen gets a word joiner", () => {
  expect(preventClassNameBreaks("Follow-up · 10-B")).toBe("Follow-up · 10-\u2060B");
});
