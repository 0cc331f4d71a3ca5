const UNSHIPPED_DIRECTORY = /^(dev|e2e|bench|test-utils)\/|(^|\/)__tests__\//;
const TEST_FILE = /\.(test|spec)\.\w+$/;

/** Throws if a bundle's `sourcePaths`, relative to the repository, include dev tooling or a test. */
export function assertShippable(bundleName: string, sourcePaths: string[]): void {
  const unshippedPaths = sourcePaths
    .filter((sourcePath) => !sourcePath.includes("node_modules/"))
    .filter((sourcePath) => UNSHIPPED_DIRECTORY.test(sourcePath) || TEST_FILE.test(sourcePath));
  if (unshippedPaths.length > 0) {
    throw new Error(`The ${bundleName} bundle must not hold ${unshippedPaths.join(", ")}.`);
  }
}
