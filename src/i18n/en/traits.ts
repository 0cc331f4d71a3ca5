export const traits = {
  personality: {
    openness: {
      name: "Openness",
      highWord: "Curious",
      lowWord: "Practical",
      meaning:
        "How much someone is drawn to new ideas and experiences, compared with the familiar and the concrete.",
      highTip:
        "Open questions and projects hold attention. A checklist helps to finish one idea before starting the next.",
      middleTip: "A clear example first, then room to try a different way.",
      lowTip:
        "Worked examples and real uses make new topics easier. Link each one to something already known.",
    },
    conscientiousness: {
      name: "Conscientiousness",
      highWord: "Organised",
      lowWord: "Spontaneous",
      meaning:
        "How much someone likes to plan ahead and keep order, compared with deciding in the moment.",
      highTip: "Plans come easily, so plan breaks too. Good enough is often enough.",
      middleTip: "A short weekly plan keeps busy weeks under control.",
      lowTip: "Short study blocks at a fixed time, and one place for every deadline.",
    },
    extraversion: {
      name: "Extraversion",
      highWord: "Outgoing",
      lowWord: "Reserved",
      meaning: "Whether energy comes more from being with people or from quiet time.",
      highTip:
        "Explaining a topic aloud or studying with others works well. Keep some quiet time for practice.",
      middleTip: "Mix the two: learn alone, then check it with a friend.",
      lowTip: "Time to think before answering helps, and pairs are easier than big groups.",
    },
    agreeableness: {
      name: "Agreeableness",
      highWord: "Warm",
      lowWord: "Direct",
      meaning: "How much someone puts getting along first, compared with speaking their mind.",
      highTip:
        "Teamwork comes naturally. It is fine to say no, and to ask for a fair share of the work.",
      middleTip: "Seeing both sides is useful when a group has to decide.",
      lowTip:
        "Debates and clear roles suit this style. Naming what is good in an idea first helps others listen.",
    },
    emotional_stability: {
      name: "Emotional stability",
      highWord: "Calm",
      lowWord: "Sensitive",
      meaning:
        "How strongly someone feels pressure and setbacks, and how quickly those feelings pass.",
      highTip:
        "Staying calm helps in exams. An early personal deadline adds urgency when it is missing.",
      middleTip: "Sleep and a steady routine matter most in stressful weeks.",
      lowTip: "Practice tests and slow breathing ease nerves. So does talking to a trusted adult.",
    },
  },
  sel: {
    self_awareness: {
      name: "Self-awareness",
      meaning: "Noticing one’s own feelings, strengths and limits.",
      tip: "Once a day, name a feeling and what set it off.",
    },
    self_management: {
      name: "Self-management",
      meaning: "Handling stress and impulses, and sticking with a goal.",
      tip: "Pick one small goal for the week, and decide when and where to work on it.",
    },
    social_awareness: {
      name: "Social awareness",
      meaning: "Understanding how other people see and feel things.",
      tip: "In a disagreement, sum up the other person’s view before answering.",
    },
    relationship_skills: {
      name: "Relationship skills",
      meaning: "Listening, working together, settling conflicts and asking for help.",
      tip: "Ask one follow-up question in a conversation each day.",
    },
    responsible_decision_making: {
      name: "Responsible decisions",
      meaning: "Weighing what a choice means for oneself and for others.",
      tip: "Before a hard choice, write down two options and where each would lead.",
    },
  },
  interests: {
    realistic: {
      name: "Building",
      meaning: "Working with hands, tools, machines, plants or animals.",
    },
    investigative: {
      name: "Investigating",
      meaning: "Finding out how things work and solving puzzles.",
    },
    artistic: {
      name: "Creating",
      meaning: "Drawing, writing, designing, performing or making music.",
    },
    social: {
      name: "Helping",
      meaning: "Teaching, caring for and advising other people.",
    },
    enterprising: {
      name: "Leading",
      meaning: "Starting projects, persuading people and making decisions.",
    },
    conventional: {
      name: "Organising",
      meaning: "Keeping records, numbers and plans in good order.",
    },
  },
};
