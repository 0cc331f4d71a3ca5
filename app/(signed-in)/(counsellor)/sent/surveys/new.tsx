export { NewSurveyScreen as default } from "../../../../../src/components/surveys/NewSurveyScreen";
