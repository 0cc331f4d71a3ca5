export { OccupationScreen as default } from "../../../../src/components/careers/OccupationScreen";
