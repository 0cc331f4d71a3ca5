export { CareersScreen as default } from "../../../../src/components/careers/CareersScreen";
