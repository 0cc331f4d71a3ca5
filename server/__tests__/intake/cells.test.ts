import { format } from "date-fns/format";
import fc from "fast-check";

import {
  parseBoolean,
  parsePhone,
  parseScore,
  parseShortText,
} from "../../src/intake/validate/cells";
import { inferDateOrder, parseDate, parseTimestamp } from "../../src/intake/validate/dates";

describe("numbers", () => {
  test.each(["85.5", "85,5", "85.5%", "85,5 %", "%85,5", "8.55E+01"])("reads %s", (text) => {
    expect(parseScore(text)).toBe(85.5);
  });

  test.each(["n/a", "NaN", "Infinity", "0x10", "1,2.3", "%", "8 5"])("refuses %s", (text) => {
    expect(() => parseScore(text)).toThrow("is not a number");
  });

  test.each(["-1", "100.1", "1e999"])("refuses %s as out of range", (text) => {
    expect(() => parseScore(text)).toThrow("is outside 0–100");
  });
});

describe("dates", () => {
  test.each([
    "2026-04-03",
    "2026/4/3",
    "20260403",
    "03.04.2026",
    "3 Apr 2026",
    "03-Apr-26",
    "April 3, 2026",
    "3 NİSAN 2026",
    "2026-04-03 00:00:00",
    "2026-04-03T23:30:00.000Z",
  ])("reads %s", (text) => {
    expect(parseDate(text, undefined)).toBe("2026-04-03");
  });

  test.each([
    "2026-02-29",
    "31.04.2026",
    "03/04/26",
    "46115",
    "3 Foo 2026",
    "0001-01-01",
    "2026-04-03 25:00",
  ])("refuses %s", (text) => {
    expect(() => parseDate(text, "day first")).toThrow("Write it as YYYY-MM-DD");
  });

  test("refuses a date that can be read two ways", () => {
    expect(() => parseDate("03/04/2026", undefined)).toThrow(/ambiguous.*YYYY-MM-DD/);
  });

  test("refuses a date that contradicts its column's order", () => {
    expect(() => parseDate("10/30/2026", "day first")).toThrow("has the month first");
  });

  test.each(["d/M/yyyy", "MM/dd/yyyy", "dd-MM-yyyy", "MM.dd.yyyy"])(
    "reads any %s date once another settles the order",
    (pattern) => {
      const order = inferDateOrder(format(new Date(2026, 9, 30), pattern));
      const dates = fc.date({
        min: new Date("2000-01-01"),
        max: new Date("2099-01-01"),
        noInvalidDate: true,
      });
      fc.assert(
        fc.property(dates, (date) => {
          expect(parseDate(format(date, pattern), order)).toBe(format(date, "yyyy-MM-dd"));
        }),
      );
    },
  );

  test.each([
    ["2026-12-18", "2026-12-17T21:00:00.000Z"],
    ["18.12.2026 9:30", "2026-12-18T06:30:00.000Z"],
    ["Dec 18, 2026 12:05 AM", "2026-12-17T21:05:00.000Z"],
    ["2026-12-18 1:05:09 pm", "2026-12-18T10:05:09.000Z"],
    ["2026-12-18T09:30:00.250Z", "2026-12-18T09:30:00.250Z"],
    ["2026-12-18 09:30:00-05", "2026-12-18T14:30:00.000Z"],
  ])("reads the time %s at a school in Istanbul", (text, expected) => {
    expect(parseTimestamp(text, undefined, "Europe/Istanbul")).toBe(expected);
  });
});

describe("phone numbers", () => {
  test.each([
    "0532 123 45 67",
    "(0532) 123-4567",
    "5321234567",
    "905321234567",
    "0090 532 123 45 67",
    "(+90) 532 123 45 67",
  ])("reads %s in Turkey", (text) => {
    expect(parsePhone(text, "TR")).toBe("+905321234567");
  });

  test.each(["123", "9.05321E+11", "0532 123 45 67 / 0533 123 45 67", "0212 123 45 67 x12"])(
    "refuses %s",
    (text) => {
      expect(() => parsePhone(text, "TR")).toThrow("is not one phone number in TR");
    },
  );
});

describe("text", () => {
  test.each([
    ["TRUE", true],
    ["Evet", true],
    ["1", true],
    ["No", false],
    ["HAYIR", false],
    ["YANLIŞ", false],
  ])("reads %s as %s", (text, expected) => {
    expect(parseBoolean(text)).toBe(expected);
  });

  test("composes accents and collapses spaces in a name", () => {
    expect(parseShortText("S\u0327ule\u00A0 Kaya")).toBe("Şule Kaya");
  });

  test.each(["a\0", "\x1B[31ma", "a\uD800"])("refuses the unprintable %j", (text) => {
    expect(() => parseShortText(text)).toThrow("unprintable");
  });

  test("refuses a name that spans rows, as two stray quotes produce", () => {
    expect(() => parseShortText("Ali\nS2,north,student,Veli")).toThrow("unclosed quote");
  });
});
