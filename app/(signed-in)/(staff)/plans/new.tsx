export { NewPlanScreen as default } from "../../../../src/components/plans/NewPlanScreen";
