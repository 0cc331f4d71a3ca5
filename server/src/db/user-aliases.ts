import { alias } from "drizzle-orm/pg-core";

import { users } from "./schema/people";

// For queries that join `users` more than once.
export const authorUsers = alias(users, "author_users");
export const studentUsers = alias(users, "student_users");
