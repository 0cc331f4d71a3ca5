export { SurveyScreen as default } from "../../../../src/components/surveys/SurveyScreen";
