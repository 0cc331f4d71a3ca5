import { platformEndpoints } from "@waymark/contract/platform";

import type { Dependencies } from "../../dependencies";
import { defineError, HttpError } from "../../http/errors";
import { buildSinglePage } from "../../http/pagination";
import { definePlatformRoute, type Route } from "../../http/route";
import { signOutUser, unlockUser } from "../../operations/accounts";
import { changeAgreement } from "../../operations/agreements";
import { issueCodes } from "../../operations/codes";
import { cancelDeletion, completeDeletion, listDeletions } from "../../operations/deletions";
import { setParentLinkBlocked } from "../../operations/parent-links";
import { pushRecords } from "../../operations/records";
import { OperatorError } from "../../operator-error";
import { createSerialQueue } from "./serial-queue";

const MAX_QUEUED_ROSTER_CHANGES = 20;

/** Answers 422 with the message that the admin command prints, which is in English only. */
function mapOperatorErrors({ endpoint, handleRequest }: Route): Route {
  return {
    endpoint,
    handleRequest: async (context) => {
      try {
        return await handleRequest(context);
      } catch (error) {
        if (!(error instanceof OperatorError)) throw error;
        const reason = { en: error.message, tr: error.message };
        throw new HttpError(defineError(422, "operation_refused", reason));
      }
    },
  };
}

export function createPlatformRoutes(
  dependencies: Pick<Dependencies, "ownerDb" | "hasher" | "clock">,
): Route[] {
  const { ownerDb } = dependencies;
  // Calls that waited for the roster lock in the database would use up sign-in's connections.
  const queueRosterChange = createSerialQueue(MAX_QUEUED_ROSTER_CHANGES);

  return [
    definePlatformRoute(platformEndpoints.pushRecords, ({ body }) =>
      queueRosterChange(() => pushRecords(dependencies, body)),
    ),
    definePlatformRoute(platformEndpoints.issueCodes, async ({ body }) => ({
      issuedCodes: await queueRosterChange(() => issueCodes(dependencies, body.personIds)),
    })),
    definePlatformRoute(platformEndpoints.changeAgreement, ({ params, body }) =>
      changeAgreement(ownerDb, params.schoolId, body),
    ),
    definePlatformRoute(platformEndpoints.blockParentLink, ({ params }) =>
      setParentLinkBlocked(ownerDb, { ...params, blocked: true }),
    ),
    definePlatformRoute(platformEndpoints.unblockParentLink, ({ params }) =>
      setParentLinkBlocked(ownerDb, { ...params, blocked: false }),
    ),
    definePlatformRoute(platformEndpoints.unlockUser, ({ params }) =>
      unlockUser(ownerDb, params.personId),
    ),
    definePlatformRoute(platformEndpoints.signOutUser, ({ params }) =>
      signOutUser(ownerDb, params.personId),
    ),
    definePlatformRoute(platformEndpoints.listDeletions, async ({ now }) =>
      buildSinglePage(await listDeletions(ownerDb, now)),
    ),
    definePlatformRoute(platformEndpoints.completeDeletion, ({ params }) =>
      queueRosterChange(() => completeDeletion(ownerDb, params.personId)),
    ),
    definePlatformRoute(platformEndpoints.cancelDeletion, ({ params }) =>
      cancelDeletion(ownerDb, params.personId),
    ),
  ].map(mapOperatorErrors);
}
