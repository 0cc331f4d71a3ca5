export { SurveyListScreen as default } from "../../../../src/components/surveys/SurveyListScreen";
