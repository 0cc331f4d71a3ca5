export function ClassActions(_props: { classId: string; className: string }) {
  return null;
}
