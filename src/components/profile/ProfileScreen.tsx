import type { Role } from "@waymark/contract/common";
import type { Profile } from "@waymark/contract/profile";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useProfile } from "../../hooks/students.hooks";
import { joinDetails } from "../../utils/format";
import { ReadScreen } from "../ui/ReadScreen";
import { SegmentTabs } from "../ui/SegmentTabs";
import { CareersSection } from "./CareersSection";
import { CasesSection } from "./CasesSection";
import { FamilySection } from "./FamilySection";
import { PlansSection } from "./PlansSection";
import { ProfileOverview } from "./ProfileOverview";
import { RequestsSection } from "./RequestsSection";

type ProfileTab = "overview" | "support" | "family" | "careers";

const TABS_BY_ROLE: Record<Role, ProfileTab[]> = {
  student: ["overview"],
  parent: ["overview"],
  teacher: ["overview", "support"],
  counsellor: ["overview", "support", "family", "careers"],
};

const TAB_CONTENT: Record<ProfileTab, (profile: Profile) => ReactNode> = {
  overview: (profile) => <ProfileOverview profile={profile} />,
  support: (profile) => (
    <>
      {profile.cases && <CasesSection student={profile} section={profile.cases} />}
      {profile.plans && <PlansSection student={profile} section={profile.plans} />}
      {profile.requests && <RequestsSection student={profile} section={profile.requests} />}
    </>
  ),
  family: (profile) =>
    profile.family && <FamilySection student={profile} section={profile.family} />,
  careers: (profile) =>
    profile.careers && <CareersSection student={profile} section={profile.careers} />,
};

export function ProfileScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const tabs = TABS_BY_ROLE[useMe().role];
  const [tab, setTab] = useState(tabs.find((name) => name === params.tab) ?? "overview");
  const read = useProfile(params.id);
  const profile = read.data;
  return (
    <ReadScreen
      title={profile?.displayName ?? t("common.roles.student")}
      subtitle={
        profile &&
        joinDetails(
          profile.className,
          profile.gradeLevel !== null && t("profile.grade", { level: profile.gradeLevel }),
        )
      }
      subheader={
        profile &&
        tabs.length > 1 && (
          <SegmentTabs
            options={tabs.map((value) => ({ value, label: t(`profile.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        )
      }
      read={read}
      scrollKey={tab}
    >
      {TAB_CONTENT[tab]}
    </ReadScreen>
  );
}
