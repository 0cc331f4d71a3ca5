export { ShareReportScreen as default } from "../../../../../src/components/reports/ShareReportScreen";
