export { SurveyOutcomeScreen as default } from "../../../../../../src/components/surveys/SurveyOutcomeScreen";
