export { SeatingScreen as default } from "../../../../src/components/seating/SeatingScreen";
