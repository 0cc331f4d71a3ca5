import { expect, test } from "./support/fixtures";

async function openWaitingRequest(app, reason) {
  await app.switchUser("counsellor");
  await app.pressButton("4 Requests, Waiting");
  await app.pressButton(new RegExp(`^${reason}`));
}

async function answerWithMeeting(app) {
  await app.pressDialogButton("Plan or log a meeting");
  await app.fillField("Notes", "We agreed on a first step.");
  await app.pressButton("Save");
  await app.getText("Meeting saved.").waitFor();
}

test("a student's request leads to a logged meeting, and they see it as done", async ({ app }) => {
  await app.signIn("student");
  await app.openTab("Risk");
  await app.pressButton(/^Ask to meet a counsellor/);
  await expect(app.getText("This app is not for emergencies")).toBeVisible();
  await expect(app.getText(/call 112/)).toBeVisible();
  await app.fillField("What would you like to talk about?", "Mornings are hard");
  await app.checkScreen("request-form");
  await app.pressButton("Send");
  await expect(app.getButton(/^Mornings are hard.*Waiting$/)).toBeVisible();
  await app.checkScreen("own-requests");

  await openWaitingRequest(app, "Mornings are hard");
  await answerWithMeeting(app);

  await app.switchUser("student");
  await app.openTab("Risk");
  await app.pressButton("Status of sent requests");
  await expect(app.getButton(/^Mornings are hard.*Done$/)).toBeVisible();
});

test("a teacher's referral leads to a logged meeting", async ({ app }) => {
  await app.signIn("teacher");
  await app.pressButton(/^Umut Kara · 10-B/);
  await app.openTab("Support");
  await app.pressButton("Refer: Your referrals");
  await app.fillField("Why are you referring this student?", "Falls asleep in class");
  await app.fillField("What has been tried so far? (optional)", "A call home");
  await app.pressButton("Send");
  await expect(app.getButton(/^Falls asleep in class, Umut Kara.*Waiting$/)).toBeVisible();

  await openWaitingRequest(app, "Falls asleep in class");
  await expect(app.getText("A call home")).toBeVisible();
  await app.checkScreen("request-sheet");
  await answerWithMeeting(app);

  await app.openTab("Answered");
  await app.checkScreen("answered-requests");
  await app.pressButton(/^Falls asleep in class.*Done$/);
  await app.pressDialogButton("See the meeting");
  await expect(app.getText("We agreed on a first step.")).toBeVisible();
});
