import type { classes as english } from "../en/classes";

export const classes: typeof english = {
  class: "Sınıf",
  students: "Öğrenciler",
  studentCount_one: "1 öğrenci",
  studentCount_other: "{{count}} öğrenci",
  findStudent: "Öğrenci ara",
  searchClass: "Bu sınıfta ara",
  sortBy: "Sıralama",
  orders: {
    name: "A’dan Z’ye",
    risk: "Riske göre",
  },
  trends: {
    improving: "İyileşiyor",
    rising: "Endeks yükseliyor",
    steady: "Dengeli",
  },
  emptyTitle: "Sınıf yok.",
  noStudentsTitle: "Öğrenci yok.",
  rosterText:
    "Sınıflar ve öğrenciler okulun listesinden gelir. Eksik varsa okul idaresine başvurun.",
};
