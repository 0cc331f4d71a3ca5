export const form = {
  discardTitle: "Discard your changes?",
  discardText: "What you changed here hasn’t been saved.",
  discard: "Discard",
  keepEditing: "Keep editing",
  draftRestored: "Your unsaved draft is back.",
  staleEditAdvice: "Your text is still here. Save again to replace the other version.",
  chooseDate: "Choose a date",
  clearDate: "Clear the date",
  previousMonth: "Previous month",
  nextMonth: "Next month",
};
