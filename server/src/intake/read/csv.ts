import { PassThrough, Readable } from "node:stream";

import Papa from "papaparse";

import { createFileError } from "../problems";
import type { InputFile } from "./input-files";

/** Without it, an unclosed quote would buffer the rest of the file. */
const MAX_LINE_LENGTH = 1_000_000;
const PREVIEW_LENGTH = 32_000;

const BROKEN_QUOTE_CAUSE =
  'a quotation mark (") is unclosed or misplaced. Put the whole value in quotes and double each quote inside it';

export interface CsvDialect {
  delimiter: string;
  /** Quotation marks are ordinary characters. */
  isUnquoted: boolean;
}

async function* decodeUtf8(file: InputFile): AsyncIterable<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  try {
    for await (const chunk of file.readBytes()) yield decoder.decode(chunk, { stream: true });
    yield decoder.decode();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ERR_ENCODING_INVALID_ENCODED_DATA") throw error;
    throw createFileError(file.name, 'the text is not UTF-8. Save it as "CSV UTF-8" or as .xlsx');
  }
}

async function* normaliseLineEnds(chunks: AsyncIterable<string>): AsyncIterable<string> {
  let isAfterCarriageReturn = false;
  for await (const chunk of chunks) {
    const text = isAfterCarriageReturn && chunk.startsWith("\n") ? chunk.slice(1) : chunk;
    isAfterCarriageReturn = chunk.endsWith("\r");
    yield text.replace(/\r\n?/g, "\n");
  }
}

/** Parses the start of a file and ignores syntax errors, since `dialect` may be the wrong one. */
export async function previewCsvLines(file: InputFile, dialect: CsvDialect): Promise<string[][]> {
  let text = "";
  for await (const chunk of normaliseLineEnds(decodeUtf8(file))) {
    text += chunk;
    if (text.length >= PREVIEW_LENGTH) break;
  }
  return Papa.parse<string[]>(text, buildParserConfig(dialect)).data;
}

function buildParserConfig({ delimiter, isUnquoted }: CsvDialect) {
  return { delimiter, newline: "\n", fastMode: isUnquoted || undefined } as const;
}

/** Streams a delimited text file as batches of lines, each an array of cell text. */
export function readCsvLines(file: InputFile, dialect: CsvDialect): AsyncIterable<string[][]> {
  const text = Readable.from(normaliseLineEnds(decodeUtf8(file)));
  const batches = new PassThrough({ objectMode: true, highWaterMark: 1 });
  let lineCount = 0;
  let readLength = 0;
  const fail = (cause: string, lineIndex: number) =>
    batches.destroy(createFileError(file.name, cause, lineCount + lineIndex + 1));

  batches.on("drain", () => text.resume()).on("close", () => text.destroy());
  text.on("data", (chunk: string) => (readLength += chunk.length));
  Papa.parse<string[]>(text, {
    ...buildParserConfig(dialect),
    chunk({ data, errors, meta }) {
      // The chunk's last, incomplete line is parsed again with the next chunk.
      const brokenLineIndex = errors[0]?.row ?? data.length;
      if (brokenLineIndex < data.length) fail(BROKEN_QUOTE_CAUSE, brokenLineIndex);
      else if (readLength - meta.cursor > MAX_LINE_LENGTH) {
        fail(
          `the row exceeds ${MAX_LINE_LENGTH} characters, or ${BROKEN_QUOTE_CAUSE}`,
          data.length,
        );
      } else if (!batches.write(data)) text.pause();
      lineCount += data.length;
    },
    complete: () => batches.end(),
    error: (error) => batches.destroy(error),
  });
  return batches;
}
