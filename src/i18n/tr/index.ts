import { actionItems } from "./action-items";
import { ai } from "./ai";
import { alerts } from "./alerts";
import { attention } from "./attention";
import { auth } from "./auth";
import { biometrics } from "./biometrics";
import { careers } from "./careers";
import { cases } from "./cases";
import { classes } from "./classes";
import { common } from "./common";
import { family } from "./family";
import { form } from "./form";
import { meetingLog } from "./meeting-log";
import { meetings } from "./meetings";
import { navigation } from "./navigation";
import { overview } from "./overview";
import { plans } from "./plans";
import { privacy } from "./privacy";
import { profile } from "./profile";
import { reports } from "./reports";
import { requests } from "./requests";
import { results } from "./results";
import { risk } from "./risk";
import { seating } from "./seating";
import { settings } from "./settings";
import { strategies } from "./strategies";
import { surveys } from "./surveys";
import { tasks } from "./tasks";
import { today } from "./today";
import { traits } from "./traits";

export const tr = {
  actionItems,
  ai,
  alerts,
  attention,
  auth,
  biometrics,
  careers,
  cases,
  classes,
  common,
  family,
  form,
  meetingLog,
  meetings,
  navigation,
  overview,
  plans,
  privacy,
  profile,
  reports,
  requests,
  results,
  risk,
  seating,
  settings,
  strategies,
  surveys,
  tasks,
  today,
  traits,
};
