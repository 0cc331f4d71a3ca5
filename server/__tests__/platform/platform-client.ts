import supertest from "supertest";

export function createPlatformClient({ url, environment }) {
  return supertest.agent(url).auth(environment.PLATFORM_API_KEY, { type: "bearer" });
}
