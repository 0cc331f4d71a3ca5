import { PassThrough, Readable } from "node:stream";

import Papa from "papaparse";

async function* decodeUtf8(bytes: AsyncIterable<Uint8Array>): AsyncIterable<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

/** Streams a CSV file as batches of lines, each an array of cell text. */
export function readCsvLines(bytes: AsyncIterable<Uint8Array>): AsyncIterable<string[][]> {
  const text = Readable.from(decodeUtf8(bytes));
  const batches = new PassThrough({ objectMode: true, highWaterMark: 2 });
  batches.on("drain", () => text.resume()).on("close", () => text.destroy());
  Papa.parse<string[]>(text, {
    chunk: ({ data }) => batches.write(data) || text.pause(),
    complete: () => batches.end(),
    error: (error) => batches.destroy(error),
  });
  return batches;
}
