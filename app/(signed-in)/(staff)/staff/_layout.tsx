import { RoleTabs } from "../../../../src/components/navigation/RoleTabs";

export default function StaffTabs() {
  return <RoleTabs names={["today", "classes", "plans", "seating", "cases"]} />;
}
