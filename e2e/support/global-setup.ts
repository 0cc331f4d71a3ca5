import { startBackend } from "../../dev/backend";
import { dropDatabase, generateDatabaseName } from "../../dev/databases";
import { loadDemo } from "../../dev/demo/load-demo";
import { exportWebBuild } from "../../dev/web-build";
import { createLogger } from "../../server/src/logger";

/** Bundles the app, and loads the demo school into a database that each test copies. */
export default async function setUpBrowserTests() {
  if (!process.env.REUSE_WEB_BUILD) await exportWebBuild();

  const templateName = generateDatabaseName("template");
  process.env.TEMPLATE_DATABASE_NAME = templateName;
  const dropTemplate = () => dropDatabase(templateName);
  try {
    const backend = await startBackend(templateName, createLogger("error"));
    await loadDemo(backend.dependencies).finally(backend.close);
  } catch (error) {
    await dropTemplate();
    throw error;
  }
  return dropTemplate;
}
