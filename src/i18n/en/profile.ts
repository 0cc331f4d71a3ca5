export const profile = {
  grade: "Grade {{level}}",
  tabs: {
    overview: "Overview",
    support: "Support",
    family: "Family",
    careers: "Careers",
  },
};
