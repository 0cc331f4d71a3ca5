export { SelScreen as default } from "../../../../src/components/results/SelScreen";
