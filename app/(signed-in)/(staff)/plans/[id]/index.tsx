export { PlanScreen as default } from "../../../../../src/components/plans/PlanScreen";
