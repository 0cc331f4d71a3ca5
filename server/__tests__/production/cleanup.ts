/** Returns a function that registers a resource to be closed after the file's tests, newest first. */
export function setUpCleanup() {
  const resources = [];
  afterAll(async () => {
    for (const resource of resources) await resource.close();
  });
  return (resource) => {
    resources.unshift(resource);
    return resource;
  };
}
