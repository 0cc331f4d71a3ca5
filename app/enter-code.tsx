export { CodeEntryScreen as default } from "../src/components/auth/CodeEntryScreen";
