export { EditPlanScreen as default } from "../../../../../src/components/plans/EditPlanScreen";
