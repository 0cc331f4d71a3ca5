export const ai = {
  suggestion: "AI suggestion",
  sentForStudent_one: "The AI got 1 number and a one-use key.",
  sentForStudent_other: "The AI got {{count}} numbers and a one-use key.",
  sentForClass: "The AI got the grid size, and numbers under a one-use key for each student.",
  seeSent: "See what was sent",
  sentTitle: "What the AI received",
  sentText:
    "This is everything that was sent, apart from the language to answer in. Each key is random and used once. No name, school, class or anything you typed is ever sent.",
};
