import { HttpError, RATE_LIMITED } from "../../http/errors";

const RETRY_AFTER_SECONDS = 10;

/** Returns a function that runs operations one at a time, and answers 429 past `maxLength`. */
export function createSerialQueue(maxLength: number) {
  let length = 0;
  let lastSettled: Promise<unknown> = Promise.resolve();

  return <Result>(operation: () => Promise<Result>): Promise<Result> => {
    if (length >= maxLength) throw new HttpError(RATE_LIMITED, RETRY_AFTER_SECONDS);
    length++;
    const result = lastSettled.then(operation).finally(() => length--);
    lastSettled = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  };
}
