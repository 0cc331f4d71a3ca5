export { ActionItemListScreen as default } from "../../../src/components/action-items/ActionItemListScreen";
