export { EditSurveyScreen as default } from "../../../../../../src/components/surveys/EditSurveyScreen";
