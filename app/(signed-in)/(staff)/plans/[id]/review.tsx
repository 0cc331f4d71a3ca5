export { PlanReviewScreen as default } from "../../../../../src/components/plans/PlanReviewScreen";
