import { defineEndpoints } from "./endpoint";

export const readinessEndpoints = defineEndpoints({
  checkReadiness: {
    method: "get",
    path: "/ready",
    summary: "Check that this server can reach its database",
    access: "public",
  },
});
