import { en } from "../../src/i18n/en";
import { tr } from "../../src/i18n/tr";

/** Replaces each text with the sorted names of its placeholders. */
function extractPlaceholders(node) {
  if (typeof node === "string") return [...new Set(node.match(/{{\w+}}/g))].sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test("every Turkish text has the same placeholders as the English one", () => {
  expect(extractPlaceholders(tr)).toEqual(extractPlaceholders(en));
});
