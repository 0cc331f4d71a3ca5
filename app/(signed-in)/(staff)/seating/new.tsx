export { NewSeatingScreen as default } from "../../../../src/components/seating/NewSeatingScreen";
