export function AskToMeetRow(_props: { studentId: string }) {
  return null;
}
