export const privacy = {
  title: "Privacy",
  whoSees: "Who can see my data",
  exportData: "Get a copy of my data",
  contacts: "E-mail address and phone number",
  contactsReaders: "Nobody else in the app. They are used to send codes and notices.",
  visibility: {
    student: [
      {
        record: "Results, risk index and school reports",
        readers: "You, your parents, your teachers and the guidance unit.",
      },
      {
        record: "Tasks and your notes on them",
        readers: "You and the guidance unit.",
      },
      {
        record: "Career matches and what you save",
        readers: "You and the guidance unit.",
      },
      {
        record: "Your requests to meet",
        readers: "You and the guidance unit. Not your parents or teachers.",
      },
      {
        record: "Counsellors’ cases and meeting notes",
        readers:
          "The guidance unit only. A counsellor may share a final report with you or a parent.",
      },
      {
        record: "Support plans and seating",
        readers: "Your teachers and the guidance unit.",
      },
      {
        record: "Alerts and screen-time surveys",
        readers: "The parents they were sent to, and the guidance unit.",
      },
    ],
    parent: [
      {
        record: "Your child’s results, risk index and school reports",
        readers: "Your child, their parents, their teachers and the guidance unit.",
      },
      {
        record: "Reports that a counsellor shares with you",
        readers: "The family members they are shared with, and the guidance unit. Not teachers.",
      },
      {
        record: "Your survey answers",
        readers: "You and the guidance unit. Not your child or another parent.",
      },
      {
        record: "Alerts sent to you",
        readers:
          "Their recipients and the guidance unit, which also sees when you read and acknowledged them.",
      },
      {
        record: "Your requests to meet",
        readers: "You and the guidance unit.",
      },
    ],
    staff: [
      {
        record: "Your name and role",
        readers: "Everyone at your school.",
      },
      {
        record: "Support plans and seating layouts",
        readers: "The teachers of that student or class, and the guidance unit.",
      },
      {
        record: "Referrals",
        readers: "The teacher who sent one, and the guidance unit.",
      },
      {
        record: "Action items",
        readers: "The person they are assigned to, and the guidance unit.",
      },
      {
        record: "Cases and meeting notes",
        readers: "The guidance unit only.",
      },
      {
        record: "Which profiles and cases you opened",
        readers: "The service’s operator, in a log that holds no content.",
      },
    ],
  },
  devices: {
    title: "My signed-in devices",
    unknown: "Unknown device",
    since: "Signed in {{date}}",
    signOutTitle: "Sign out {{name}}?",
    signOutText: "Its offline data is removed the next time it connects.",
    signedOut: "The device is signed out.",
    advice:
      "If you don’t recognise a device, sign it out and ask the school for a new privacy code.",
  },
  deletion: {
    title: "Delete my account",
    request: "Request deletion",
    confirmTitle: "Request deletion?",
    confirmText: "You will be signed out everywhere now. Only your school can cancel the request.",
    nowTitle: "Right away",
    nowText: "You are signed out on every device, and your school is told.",
    pendingTitle: "While it is pending",
    pendingText: "You can’t sign in. If you change your mind, ask your school to cancel it.",
    erasedTitle: "Within {{days}} days",
    erased: {
      student: "Your name, your contacts and every record about you are erased for good.",
      parent:
        "Your name, contacts, answers and links to your children are erased for good. Your children’s records stay.",
      staff:
        "Your name and contacts are erased for good. What you wrote about students stays, under “former staff”.",
    },
  },
  notice: {
    stored: {
      title: "What Waymark holds",
      text: "Your school gives Waymark names, contacts, classes, test results, attendance and grades. Waymark also keeps what people write in the app. It is used only to guide and support students.",
    },
    seen: {
      title: "Who sees it",
      text: "Students see themselves, parents their own children, teachers their own classes, and counsellors their own school. Nothing is sold or shared with anyone else. There are no adverts and no trackers, and everything travels encrypted.",
    },
    ai: {
      title: "What the AI gets",
      text: "When a teacher or a counsellor asks for ideas, the AI gets numbers and a key that is used once. It never gets a name, school, class, contact or anything someone wrote. A person decides what to do with each idea.",
    },
    phone: {
      title: "What stays on this phone",
      text: "What the app has loaded is kept, encrypted, for up to 7 days so that it can be read offline. Unsaved drafts are encrypted too. Signing out removes both.",
    },
    log: {
      title: "What is logged",
      text: "Sign-ins, refused requests, and each time staff open a profile or a case. The log holds no content and is kept for {{logDays}} days.",
    },
    choices: {
      title: "Your choices",
      text: "In Settings you can get a copy of your data or ask for your account to be deleted, which your school completes within {{deletionDays}} days. To correct something, or with any question, ask your school.",
    },
  },
};
