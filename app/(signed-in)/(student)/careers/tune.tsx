export { TuneScreen as default } from "../../../../src/components/careers/TuneScreen";
