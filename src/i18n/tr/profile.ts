import type { profile as english } from "../en/profile";

export const profile: typeof english = {
  grade: "{{level}}. sınıf",
  tabs: {
    overview: "Özet",
    support: "Destek",
    family: "Aile",
    careers: "Meslekler",
  },
};
