export { EditActionItemScreen as default } from "../../../../../../src/components/action-items/EditActionItemScreen";
