export { ResultsScreen as default } from "../../../../src/components/results/ResultsScreen";
