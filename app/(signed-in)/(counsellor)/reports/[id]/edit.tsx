export { EditReportScreen as default } from "../../../../../src/components/reports/EditReportScreen";
