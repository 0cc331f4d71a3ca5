import { nameStudents } from "../../src/components/seating/seating-text";

test("each student gets the shortest name that no classmate shares", () => {
  const students = ["Bora Kaya", "Ada Demir", "Ada Yılmaz", "Ada Yavuz"].map((displayName) => ({
    id: displayName,
    displayName,
  }));

  expect(nameStudents(students).map((student) => student.shortName)).toEqual([
    "Ada D.",
    "Ada Yavuz",
    "Ada Yılmaz",
    "Bora",
  ]);
});
