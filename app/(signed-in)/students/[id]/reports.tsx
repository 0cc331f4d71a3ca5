export { ReportListScreen as default } from "../../../../src/components/reports/ReportListScreen";
