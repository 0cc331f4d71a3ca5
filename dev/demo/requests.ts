import { randomUUID } from "node:crypto";

import type { MeetingAttendee } from "@waymark/contract/meetings";

import { meetings } from "../../server/src/db/schema/cases";
import { meetingRequests, requestAnswers } from "../../server/src/db/schema/requests";
import type { DemoContext } from "./context";

interface DemoRequest {
  student: string;
  sender: string;
  dayOffset: number;
  reason: string;
  alreadyTried?: string;
  /** Without it the request is waiting. A future meeting makes it planned, and a past one done. */
  meeting?: { dayOffset: number; topic: string; attendees: MeetingAttendee[] };
}

const REQUESTS: DemoRequest[] = [
  {
    student: "class10B-student4",
    sender: "teacher",
    dayOffset: -3,
    reason: "Has stopped handing in work and sits alone at break.",
    alreadyTried: "Two talks after class, and a seat beside a friend.",
  },
  {
    student: "otherStudent",
    sender: "otherParent",
    dayOffset: -2,
    reason: "Işıl doesn’t want to leave for school in the mornings. Could we talk?",
    alreadyTried: "An earlier bedtime, and driving her in myself.",
  },
  {
    student: "class12A-student2",
    sender: "class12A-student2",
    dayOffset: -1,
    reason: "I can’t sleep before exams and I go blank when they start.",
  },
  {
    student: "sibling",
    sender: "parent",
    dayOffset: -5,
    reason: "We would like advice on choosing a high school for Kaan.",
    meeting: { dayOffset: 4, topic: "Choosing a high school", attendees: ["parent", "student"] },
  },
  {
    student: "class10B-student9",
    sender: "teacher",
    dayOffset: -20,
    reason: "Gets very upset during group work.",
    alreadyTried: "Smaller groups, with a role agreed in advance.",
    meeting: { dayOffset: -17, topic: "Group work", attendees: ["student"] },
  },
  {
    student: "class9B-student5",
    sender: "class9B-student5",
    dayOffset: -12,
    reason: "I fell out with my friends and don’t know what to do.",
    meeting: { dayOffset: -11, topic: "Friendships", attendees: ["student"] },
  },
];

export async function seedRequests({ ownerDb, getId, getTime }: DemoContext): Promise<void> {
  const schoolId = getId("riverside");
  for (const { student, sender, dayOffset, meeting, ...text } of REQUESTS) {
    const requestId = randomUUID();
    const studentColumns = { studentId: getId(student), schoolId };
    await ownerDb.insert(meetingRequests).values({
      ...studentColumns,
      ...text,
      id: requestId,
      senderId: getId(sender),
      createdAt: getTime(dayOffset, 15, 20),
    });
    if (!meeting) continue;

    const meetingId = randomUUID();
    await ownerDb.insert(meetings).values({
      ...studentColumns,
      id: meetingId,
      authorId: getId("counsellor"),
      at: getTime(meeting.dayOffset, 11, 30),
      durationMinutes: 30,
      topic: meeting.topic,
      attendees: meeting.attendees,
    });
    await ownerDb.insert(requestAnswers).values({ requestId, schoolId, meetingId });
  }
}
