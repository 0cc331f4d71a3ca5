export const attention = {
  title: "See first",
  views: {
    active: {
      name: "To see",
      emptyTitle: "Nobody stands out right now.",
      explanation:
        "A student is listed for attendance under 90%, grades under the pass mark, a sharp fall in attendance, grades or SEL, a sharply rising index, or a medium or high band. Personality never counts.",
    },
    setAside: {
      name: "Set aside",
      emptyTitle: "Nobody is set aside.",
      explanation:
        "A student who is set aside returns on the chosen date, or as soon as their data gets worse. Only the guidance unit sees this.",
    },
  },
  filter: "Filter by grade or class",
  clearFilter: "Clear the filter",
  moreReasons: "+{{omittedCount}} more",
  neverSeen: "never seen",
  seenToday: "seen today",
  seenDaysAgo_one: "seen yesterday",
  seenDaysAgo_other: "seen {{count}} days ago",
  seenWeeksAgo: "seen {{weeks}} weeks ago",
  caseOpen: "case open",
  returnsOn: "returns {{date}}",
  returnsIfWorse: "returns if data gets worse",
  seeProfile: "See the profile",
  seeCase: "See the case",
  openCase: "Open a case",
  setAsideUntilDate: "Set aside until a date",
  setAsideUntilDateHint: "Returns sooner if their data gets worse",
  setAsideUntilWorse: "Set aside until data gets worse",
  returnDate: "{{name}} returns to the list on",
  setAsideSaved: "{{name}} is set aside.",
  bringBack: "Bring back to the list",
  broughtBack: "{{name}} is back on the list.",
};
