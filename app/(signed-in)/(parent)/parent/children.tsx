export { ChildrenScreen as default } from "../../../../src/components/family/ChildrenScreen";
