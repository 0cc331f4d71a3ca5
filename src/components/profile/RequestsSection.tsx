import type { RequestsSectionData } from "@waymark/contract/profile-sections/requests";
import type { MeetingRequest } from "@waymark/contract/requests";
import type { Student } from "@waymark/contract/students";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { RequestRow } from "../requests/RequestRow";
import { RequestSheet } from "../requests/RequestSheet";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

interface Props {
  student: Student;
  section: RequestsSectionData;
}

export function RequestsSection({ student, section }: Props) {
  const { t } = useTranslation();
  const { role } = useMe();
  const [selectedRequest, setSelectedRequest] = useState<MeetingRequest | null>(null);
  const params = { studentId: student.id, name: student.displayName };
  return (
    <>
      <SectionHeader
        title={t(`requests.listTitles.${role}`)}
        action={
          role === "teacher" && {
            label: t("requests.refer"),
            onPress: () => router.push({ pathname: "/requests/new", params }),
          }
        }
      />
      <RowGroup emptyText={t(`requests.emptyTexts.${role}`)}>
        {section.items.map((request) => (
          <RequestRow
            key={request.id}
            request={request}
            showsStudent={false}
            onPress={setSelectedRequest}
          />
        ))}
        {section.hasMore && (
          <Row
            title={t("common.seeAll")}
            onPress={() => router.push({ pathname: "/requests", params })}
          />
        )}
      </RowGroup>
      {selectedRequest && (
        <RequestSheet request={selectedRequest} onClose={() => setSelectedRequest(null)} />
      )}
    </>
  );
}
