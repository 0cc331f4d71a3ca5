import type { Job } from "../jobs/job";
import { sendNoticeJob } from "./notices/notices.jobs";
import { privacyJobs } from "./privacy/privacy.jobs";

export const JOBS: Job[] = [sendNoticeJob, ...privacyJobs];
