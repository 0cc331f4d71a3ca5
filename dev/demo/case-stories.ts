import type { MeetingAttendee } from "@waymark/contract/meetings";

// People are named by platform id. Days are offsets from today.

export interface MeetingStory {
  day: number;
  time?: [hours: number, minutes: number];
  durationMinutes?: number;
  topic: string;
  attendees?: MeetingAttendee[];
  notes?: string;
}

export interface CaseStory {
  student: string;
  owner: string;
  openedDay: number;
  monitoringDay?: number;
  closedDay?: number;
  meetings: MeetingStory[];
  actionItems: { text: string; assignee: string; dueDay?: number; doneDay?: number }[];
  report?: { title: string; body: string; day: number; isFinal: boolean };
}

export const CASE_STORIES: CaseStory[] = [
  {
    student: "student",
    owner: "counsellor",
    openedDay: -52,
    monitoringDay: -29,
    meetings: [
      {
        day: -51,
        durationMinutes: 30,
        topic: "Missed morning lessons",
        notes:
          "Defne falls asleep after 01:00 and misses the first bus. She feels behind in maths and avoids that lesson most.",
      },
      {
        day: -30,
        durationMinutes: 40,
        topic: "Evening routine",
        attendees: ["student", "parent"],
        notes:
          "Agreed that the phone charges in the kitchen from 22:30. Her mother will wake her before leaving for work.",
      },
      {
        day: -8,
        durationMinutes: 15,
        topic: "Check-in",
        notes:
          "On time on four days out of five. She would accept help with maths in a small group.",
      },
    ],
    actionItems: [
      { text: "Arrange maths catch-up", assignee: "teacher", dueDay: 5 },
      { text: "Call home about mornings", assignee: "counsellor", doneDay: -2 },
    ],
    report: {
      title: "Attendance and sleep",
      body: "Defne missed many first lessons in the autumn because she was sleeping late.\n\nWe agreed an evening routine with her family, and her attendance has improved since. Maths is the remaining concern.",
      day: -3,
      isFinal: false,
    },
  },
  {
    student: "class9A-student3",
    owner: "counsellor",
    openedDay: -12,
    meetings: [
      {
        day: -11,
        durationMinutes: 20,
        topic: "Settling in",
        notes: "New to the school this year. Eats lunch alone and has not joined a club.",
      },
      { day: 0, time: [9, 40], durationMinutes: 20, topic: "Student meeting" },
    ],
    actionItems: [
      { text: "Ask the previous school for records", assignee: "counsellor", dueDay: -4 },
      { text: "Find a study partner in class", assignee: "class9A-teacher", dueDay: 3 },
    ],
  },
  {
    student: "class10B-student5",
    owner: "counsellor",
    openedDay: -20,
    meetings: [
      {
        day: -19,
        durationMinutes: 30,
        topic: "Exam anxiety",
        notes:
          "Knows the material but goes blank in written exams. Practised a breathing exercise.",
      },
      {
        day: 4,
        time: [14, 0],
        durationMinutes: 40,
        topic: "Meeting with the family",
        attendees: ["student", "parent"],
      },
    ],
    actionItems: [
      { text: "Book a quiet room for the next exam", assignee: "counsellor", dueDay: -1 },
      { text: "Offer a practice paper", assignee: "secondTeacher", dueDay: -6 },
    ],
  },
  {
    student: "class12A-student2",
    owner: "counsellor",
    openedDay: -70,
    monitoringDay: -35,
    meetings: [
      {
        day: -69,
        durationMinutes: 30,
        topic: "Evening job",
        notes: "Works four evenings a week and does homework after midnight.",
      },
    ],
    actionItems: [{ text: "Apply for the school bursary", assignee: "counsellor", doneDay: -40 }],
    report: {
      title: "Work and study",
      body: "With the bursary, work is down to one evening a week and grades have recovered.",
      day: -5,
      isFinal: true,
    },
  },
  {
    student: "class11A-student4",
    owner: "secondCounsellor",
    openedDay: -16,
    meetings: [
      {
        day: -15,
        durationMinutes: 40,
        topic: "Conflict in class",
        attendees: ["student", "teacher"],
        notes: "An argument in a group chat has carried over into lessons.",
      },
    ],
    actionItems: [{ text: "Hold a mediation session", assignee: "secondCounsellor", dueDay: 2 }],
  },
  {
    student: "class9B-student6",
    owner: "counsellor",
    openedDay: -100,
    monitoringDay: -75,
    closedDay: -40,
    meetings: [
      {
        day: -99,
        durationMinutes: 30,
        topic: "Return after illness",
        attendees: ["student", "parent"],
        notes: "Missed three weeks. Worried about catching up in science.",
      },
    ],
    actionItems: [
      { text: "Collect the missed science work", assignee: "class9B-teacher", doneDay: -90 },
    ],
    report: {
      title: "Return after illness",
      body: "All missed work is complete and attendance is back to normal. No further support is needed.",
      day: -41,
      isFinal: true,
    },
  },
];

export const DROP_IN_STORIES: (MeetingStory & { student: string })[] = [
  {
    student: "class11B-student1",
    day: -1,
    durationMinutes: 10,
    topic: "Subject choices",
    notes: "Asked about changing from physics to biology.",
  },
  {
    student: "student",
    day: -60,
    durationMinutes: 10,
    topic: "Drop-in",
    notes: "Came in tired after being late twice this week.",
  },
];
