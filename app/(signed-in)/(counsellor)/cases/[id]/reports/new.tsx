export { NewReportScreen as default } from "../../../../../../src/components/reports/NewReportScreen";
