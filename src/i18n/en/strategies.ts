export const strategies = {
  title: "Strategy library",
  intro: "Tick the ones to try. You can reword them in the plan.",
  rankedIntro:
    "This student’s weakest areas come first. Tick the ones to try. You can reword them in the plan.",
  texts: {
    weeklyNote: "Every Friday, tell the family which lessons were missed and what work is missing.",
    dailyCheckIn: "Check in at the same time each day, and agree on one aim for that day.",
    namedMentor:
      "Name one adult as a mentor, who meets the student weekly and asks after each absence.",
    removeBarrier:
      "Ask the student and the family what makes it hard to come in, and fix one of those things.",
    smallGroup: "Tutor the weakest subject in a group of two to four, three times a week.",
    spacedReview: "Go over each new topic again after a day, a week and a month.",
    workedExamples:
      "Give a fully worked example, then a half-worked one, before problems to solve alone.",
    lowStakesQuiz:
      "Start lessons with three ungraded questions on earlier work, and go through the answers.",
    catchUpList:
      "List the missing work together, keep only what matters, and set a date for each piece.",
    predictAndCompare: "Have the student predict each test result, then talk about the difference.",
    strengthsLog:
      "Each week, have the student note one thing that went well and how they made it happen.",
    nameFeeling:
      "After a hard moment, help the student name the feeling and what set it off, in private.",
    ifThenPlan:
      "Write one if-then plan together, such as “If I get stuck, then I mark it and move on.”",
    plannerRoutine:
      "End the day with five minutes of planning: what is due, and the first step of each task.",
    resetSignal: "Agree on a quiet signal for a short break, and on how to come back to work.",
    otherViewpoint:
      "Once a week, have the student retell a story or a dispute from another person’s side.",
    restateFirst: "In discussions, ask the student to sum up the last speaker before replying.",
    helpingRole: "Offer a regular helping role, such as showing a new classmate around.",
    cooperativeLearning:
      "Set group work with one shared goal, a role for each member and a part only they can do.",
    rehearseAsking:
      "Rehearse how to ask for help, join a group or disagree, then try it once that week.",
    repairConversation:
      "After a conflict, talk through what happened, who was affected and how to put it right.",
    weighOptions:
      "Before a real decision, list three options together, and where each is likely to lead.",
    guidedChoice:
      "Offer two ways to do an assignment, and ask the student to explain their choice.",
    reviewDecision:
      "Look back at one decision each week: what came of it, and what to do next time.",
  },
};
