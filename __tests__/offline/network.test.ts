import { onlineManager } from "@tanstack/react-query";

import { waitForRefetch } from "../../src/offline/network";

test("the wait for a paused refetch ends when the app goes offline", async () => {
  const pausedRefetch = new Promise(() => undefined);
  const wait = waitForRefetch(pausedRefetch);

  onlineManager.setOnline(false);

  await expect(wait).resolves.toBeUndefined();
});
