export { SentSurveyListScreen as default } from "../../../../../src/components/surveys/SentSurveyListScreen";
