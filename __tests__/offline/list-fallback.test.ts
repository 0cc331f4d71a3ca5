import { taskEndpoints } from "@waymark/contract/tasks";

import { addListFallback } from "../../src/hooks/list-fallback";
import { buildPagedReadOptions } from "../../src/hooks/read-options";
import { queryClient, READ_LIFETIME_MS } from "../../src/offline/query-client";

const endpoint = taskEndpoints.listTasks;
const LISTED_TASK = { id: "task-1", title: "From the list" };

function cacheTaskList(readAt) {
  const { queryKey } = buildPagedReadOptions({ endpoint }, { query: { status: "open" } });
  const pages = [{ items: [{ id: "task-0" }] }, { items: [LISTED_TASK] }];
  queryClient.setQueryData(queryKey, { pages }, { updatedAt: readAt });
}

const readTask = (read = {}) => addListFallback(read, endpoint, LISTED_TASK.id);

afterEach(() => queryClient.clear());

test("a record that was never opened is served from its list, with the list's age", () => {
  const readAt = Date.now() - 60_000;
  cacheTaskList(readAt);
  expect(readTask()).toEqual({ data: LISTED_TASK, readAt });
});

test("a record's own read takes precedence over its list", () => {
  cacheTaskList(Date.now());
  const data = { id: LISTED_TASK.id, title: "From its own read" };
  expect(readTask({ data }).data).toBe(data);
});

test("a record that the server refused is not served from its list", () => {
  cacheTaskList(Date.now());
  expect(readTask({ error: { status: 403 } }).data).toBeUndefined();
});

test("an expired list serves no record", () => {
  cacheTaskList(Date.now() - READ_LIFETIME_MS);
  expect(readTask().data).toBeUndefined();
});
