import { applyFilter } from "../../src/components/careers/career-filter";

const RANKED_CATALOGUE = Array.from({ length: 50 }, (_, index) => ({
  title: `Occupation ${index}`,
  score: 100 - index,
  saved: index === 40,
  studyLevel: index === 45 ? "vocational" : "degree",
}));

const listTitles = (catalogue, view, studyLevels = []) =>
  applyFilter(catalogue, { view, studyLevels }).map(({ title }) => title);

test("the study filter finds matches beyond the overall best", () => {
  expect(listTitles(RANKED_CATALOGUE, "matches", ["vocational"])).toEqual(["Occupation 45"]);
});

test("a saved occupation is listed whatever its rank", () => {
  expect(listTitles(RANKED_CATALOGUE, "saved")).toEqual(["Occupation 40"]);
});

test("a catalogue without scores is listed by title", () => {
  const catalogue = ["Welder", "Baker"].map((title) => ({ title, score: null }));

  expect(listTitles(catalogue, "matches")).toEqual(["Baker", "Welder"]);
});
