export { SeatingListScreen as default } from "../../../../src/components/seating/SeatingListScreen";
