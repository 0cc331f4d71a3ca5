import { retiredCodes } from "../../../src/db/schema/retired-codes";

export const retiredCodesEntry = {
  table: retiredCodes,
  keyExpression: "code_hash",
  updateColumn: "code_hash",
  async seedRows({ insertRow }) {
    const { codeHash } = await insertRow(retiredCodes, { codeHash: "stored" });
    return { keys: { stored: codeHash }, newRows: { second: { codeHash: "second" } } };
  },
  expected: {},
};
