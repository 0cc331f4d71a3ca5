export { NewActionItemScreen as default } from "../../../../../../src/components/action-items/NewActionItemScreen";
