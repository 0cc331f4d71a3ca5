import { createSearch } from "../../src/utils/search";

const STUDENTS = [
  { name: "Işıl Yılmaz", className: "11-C" },
  { name: "Halil Demir", className: "10-B" },
  { name: "Ali Demir", className: "9-A" },
  { name: "İpek Şahin", className: "10-B" },
];

const searchStudents = createSearch(STUDENTS, ["name", "className"]);

test.each([
  ["ignores Turkish letters and case", "ISIL", ["Işıl Yılmaz"]],
  ["folds a dotted capital I", "ipek", ["İpek Şahin"]],
  ["puts the start of a word first", "ali", ["Ali Demir", "Halil Demir"]],
  ["combines words from different keys", "10-b demir", ["Halil Demir"]],
  ["allows for a typo", "yilmas", ["Işıl Yılmaz"]],
  ["corrects one word of several", "halil demr", ["Halil Demir"]],
  ["finds nothing for unrelated text", "zzz", []],
])("search %s", (_, searchText, expectedNames) => {
  expect(searchStudents(searchText).map(({ name }) => name)).toEqual(expectedNames);
});

test("blank text returns every item", () => {
  expect(searchStudents("  ")).toEqual(STUDENTS);
});
