import { useNewRecordId } from "./useSchemaForm";
import { useWrite } from "./useWrite";

/** Whom a new task, alert or survey is for. */
export type Audience = { classId: string } | { studentId: string; caseId?: string };

type Created = Promise<{ id: string }>;

/** A write that creates one student's record or a class's batch, and returns its id. */
export function useSend<Content>(
  audience: Audience,
  sendToStudent: (request: { body: Content & { id: string; studentId: string } }) => Created,
  sendToClass: (request: { params: { id: string }; body: Content & { id: string } }) => Created,
) {
  const id = useNewRecordId();
  return useWrite((content: Content) =>
    "classId" in audience
      ? sendToClass({ params: { id: audience.classId }, body: { ...content, id } })
      : sendToStudent({ body: { ...content, ...audience, id } }),
  );
}
