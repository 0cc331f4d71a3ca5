import { tasks } from "../../server/src/db/schema/tasks";
import type { DemoContext } from "./context";

export async function seedTasks(
  { ownerDb, getId, getDate, getTime }: DemoContext,
  caseId: string,
): Promise<void> {
  const sender = { schoolId: getId("riverside"), authorId: getId("counsellor") };
  const caseTask = { ...sender, studentId: getId("student"), caseId };
  await ownerDb.insert(tasks).values([
    {
      ...caseTask,
      title: "Keep a sleep diary",
      detail: "For one week, write down when you put your phone away and when you fall asleep.",
      dueDate: getDate(-3),
      createdAt: getTime(-12),
      status: "done",
      studentNote: "Five nights out of seven.",
      doneAt: getTime(-4, 19, 30),
    },
    {
      ...caseTask,
      title: "Plan your maths catch-up",
      detail: "List the three topics that you find hardest, and bring the list when we next meet.",
      dueDate: getDate(5),
      createdAt: getTime(-3),
    },
    {
      ...caseTask,
      kind: "recommendation",
      title: "Try the Wednesday study club",
      detail: "It meets in the library after the last lesson. You can bring a friend.",
      createdAt: getTime(-2),
    },
    {
      ...sender,
      studentId: getId("classmate"),
      title: "Collect the work you missed",
      detail: "Ask each of your teachers for one piece of work to start with.",
      dueDate: getDate(-1),
      createdAt: getTime(-8),
    },
  ]);
}
