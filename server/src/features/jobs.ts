import type { Job } from "../jobs/job";
import { sendNoticeJob } from "./notices/notices.jobs";
import { notifySchoolJob, remindSchoolsJob } from "./privacy/deletion-notice.jobs";
import { removeExpiredRowsJob } from "./privacy/retention.jobs";

export const JOBS: Job[] = [sendNoticeJob, notifySchoolJob, remindSchoolsJob, removeExpiredRowsJob];
