/** Metro resolves this call when it bundles, so Jest replaces this module. */
export const routeContext = require.context("../app");
