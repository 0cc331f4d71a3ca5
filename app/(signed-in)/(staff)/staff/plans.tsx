export { PlanListScreen as default } from "../../../../src/components/plans/PlanListScreen";
