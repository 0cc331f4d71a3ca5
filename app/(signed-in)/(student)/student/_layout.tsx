import { RoleTabs } from "../../../../src/components/navigation/RoleTabs";

export default function StudentTabs() {
  return <RoleTabs names={["results", "risk", "sel", "tasks", "careers"]} />;
}
