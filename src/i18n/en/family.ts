export const family = {
  child: "Child",
  moreAbout: "More about {{name}}",
  links: {
    results: "Personality and reports",
    risk: "Risk index over time",
    sel: "Social-emotional skills",
  },
  emptyTitle: "No child is linked to you.",
  emptyText: "Ask the school office to link your child to your account.",
};
