import { RoleTabs } from "../../../../src/components/navigation/RoleTabs";

export default function ParentTabs() {
  return <RoleTabs names={["children", "alerts", "surveys"]} />;
}
