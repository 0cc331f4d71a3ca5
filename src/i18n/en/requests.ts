const DEFAULT_URGENT_HELP =
  "If anyone is in danger, call the emergency number or tell the school straight away.";

export const requests = {
  askToMeet: "Ask to meet a counsellor",
  askToMeetHint: "Only the guidance unit sees it",
  statusOfRequests: "Status of sent requests",
  refer: "Refer",
  notForEmergencies: "This app is not for emergencies",
  forms: {
    student: {
      title: "Ask to meet",
      reason: "What would you like to talk about?",
      reasonHint: "A few words are enough.",
      alreadyTried: "What have you tried so far? (optional)",
      defaultUrgentHelp:
        "If you or someone else is in danger, call the emergency number or go to an adult you trust straight away.",
    },
    parent: {
      title: "Ask to meet",
      reason: "What would you like to talk about?",
      reasonHint: "Add the times that suit you, if that helps.",
      alreadyTried: "What have you tried so far? (optional)",
      defaultUrgentHelp: DEFAULT_URGENT_HELP,
    },
    teacher: {
      title: "Refer a student",
      reason: "Why are you referring this student?",
      reasonHint: "Say what you have noticed, and since when.",
      alreadyTried: "What has been tried so far? (optional)",
      defaultUrgentHelp: DEFAULT_URGENT_HELP,
    },
  },
  visibility: {
    student: "Seen only by you and the guidance unit. Your parents and teachers can’t see it.",
    parent: "Seen only by you and the guidance unit.",
    teacher: "Seen only by you and the guidance unit. The student and their family can’t see it.",
    counsellor:
      "Seen only by the sender and the guidance unit. The sender sees the status, never the meeting or the case.",
  },
  send: "Send",
  sent: "Sent to the guidance unit.",
  listTitles: {
    student: "Your requests",
    parent: "Your requests",
    teacher: "Your referrals",
    counsellor: "Requests",
  },
  views: {
    waiting: "Waiting",
    answered: "Answered",
  },
  emptyTitles: {
    all: "Nothing sent yet.",
    waiting: "Nobody is waiting.",
    answered: "Nothing answered yet.",
  },
  emptyTexts: {
    student: "You can ask to meet a counsellor about anything, big or small.",
    parent: "You can ask to meet a counsellor about your child at any time.",
    teacher: "If you are worried about a student, refer them to the guidance unit.",
    counsellor: "Requests from students and parents, and referrals from teachers, appear here.",
  },
  statuses: {
    waiting: "Waiting",
    planned: "Planned",
    done: "Done",
  },
  statusTexts: {
    waiting: "The guidance unit has been told.",
    planned: "A counsellor has taken this up and will be in touch.",
    done: "The guidance unit has dealt with this.",
  },
  fromStudent: "From the student",
  fromParent: "From parent {{name}}",
  fromTeacher: "Referred by {{name}}",
  sentAt: "Sent {{time}}",
  reason: "Reason",
  alreadyTried: "Tried so far",
  planMeeting: "Plan or log a meeting",
  seeMeeting: "See the meeting",
  markDone: "Mark as done",
  markDoneTitle: "Mark this request as done?",
  markDoneText: "The sender will see it as done. This can’t be undone.",
  markedDone: "Marked as done.",
};
