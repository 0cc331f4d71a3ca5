import type { Profile } from "@waymark/contract/profile";
import { TEST_KINDS } from "@waymark/contract/results";

import { LatestReports } from "../reports/LatestReports";
import { NoResults } from "../results/NoResults";
import { ResultsVisibility } from "../results/ResultsVisibility";
import { TestSection } from "../results/TestSection";
import { RiskCard } from "../risk/RiskCard";

export function ProfileOverview({ profile }: { profile: Profile }) {
  return (
    <>
      <RiskCard history={profile.risk} />
      {profile.results.length === 0 && <NoResults />}
      {TEST_KINDS.map((kind) => (
        <TestSection key={kind} kind={kind} results={profile.results} />
      ))}
      <ResultsVisibility />
      <LatestReports
        studentId={profile.id}
        studentName={profile.displayName}
        reports={profile.latestReports}
      />
    </>
  );
}
