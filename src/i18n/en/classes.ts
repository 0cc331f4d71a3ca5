export const classes = {
  class: "Class",
  students: "Students",
  studentCount_one: "1 student",
  studentCount_other: "{{count}} students",
  findStudent: "Find a student",
  searchClass: "Search this class",
  sortBy: "Sort by",
  orders: {
    name: "A to Z",
    risk: "By risk",
  },
  trends: {
    improving: "Improving",
    rising: "Index rising",
    steady: "Steady",
  },
  emptyTitle: "No classes.",
  noStudentsTitle: "No students.",
  rosterText:
    "Classes and their students come from the school’s roster. Ask the school office if one is missing.",
};
