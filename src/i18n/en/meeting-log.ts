export const meetingLog = {
  title: "Meeting log",
  subtitle: "Your meetings as a spreadsheet",
  period: "Period",
  presets: {
    thisWeek: "This week",
    lastWeek: "Last week",
    lastMonth: "Last month",
  },
  from: "First day",
  to: "Last day",
  contents:
    "One row for each meeting: student, date, start, length, topic and who attended. Notes are left out.",
  visibility: "The file names students. Anyone you send it to can read it.",
  export: "Export spreadsheet",
};
