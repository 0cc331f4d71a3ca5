export const results = {
  title: "Results",
  personality: {
    title: "Personality",
    ownTitle: "My personality",
    note: "No score is good or bad. Tap a trait to see what it means for learning.",
  },
  sel: {
    title: "Social-emotional skills",
    ownTitle: "My social-emotional skills",
    note: "These skills grow with practice. Tap one to see what it means.",
  },
  interests: {
    title: "Interests",
    ownTitle: "My interests",
    note: "Interests show what someone enjoys, not what they are able to do.",
  },
  inBetween: "In between",
  up: "Up {{points}}",
  down: "Down {{points}}",
  noChange: "No change",
  changeSince: "Changes are since the test of {{date}}.",
  whatHelps: "What helps",
  strongest: "Strongest: {{name}}",
  toPractise: "One to practise: {{name}}",
  unknownTrait:
    "This score, from 0 to 100, comes from one of the school’s own tests. The guidance unit can explain it.",
  emptyTitle: "No results yet — tests are taken on the school's web platform.",
  emptyText: "Results appear here once the school has sent them.",
  visibility: {
    student: "Seen by you, your parents, your teachers and the guidance unit.",
    parent: "Seen by your child, their parents, their teachers and the guidance unit.",
    staff: "Seen by the student, their parents, their teachers and the guidance unit.",
  },
  reportsVisibility: "Open a report to see who else can read it.",
};
