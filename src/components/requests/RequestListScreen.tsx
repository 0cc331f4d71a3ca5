import type { MeetingRequest } from "@waymark/contract/requests";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useRequests } from "../../hooks/requests.hooks";
import { Button } from "../ui/Button";
import { Footnote } from "../ui/Footnote";
import { ListScreen } from "../ui/ListScreen";
import { SegmentTabs } from "../ui/SegmentTabs";
import { RequestRow } from "./RequestRow";
import { RequestSheet } from "./RequestSheet";

const VIEWS = ["waiting", "answered"] as const;

/** A sender's own requests, a counsellor's queue, or the requests about the route's student. */
export function RequestListScreen() {
  const { t } = useTranslation();
  const { role } = useMe();
  const params = useLocalSearchParams<{ studentId?: string; name?: string }>();
  const [view, setView] = useState<(typeof VIEWS)[number]>("waiting");
  const [selectedRequest, setSelectedRequest] = useState<MeetingRequest | null>(null);
  const isQueue = role === "counsellor" && !params.studentId;
  const read = useRequests(isQueue ? { view } : { studentId: params.studentId });

  return (
    <>
      <ListScreen
        title={t(`requests.listTitles.${role}`)}
        subtitle={params.name}
        subheader={
          isQueue && (
            <SegmentTabs
              options={VIEWS.map((value) => ({ value, label: t(`requests.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
          )
        }
        read={read}
        items={read.data?.items}
        getKey={(request) => request.id}
        renderRow={(request) => (
          <RequestRow
            request={request}
            showsStudent={role !== "student" && !params.name}
            onPress={setSelectedRequest}
          />
        )}
        listFooter={<Footnote text={t(`requests.visibility.${role}`)} />}
        emptyState={{
          icon: "chatbubbles-outline",
          title: t(`requests.emptyTitles.${isQueue ? view : "all"}`),
          text: t(`requests.emptyTexts.${role}`),
        }}
        footer={
          role !== "counsellor" && (
            <Button
              icon="add"
              label={t(`requests.forms.${role}.title`)}
              onPress={() => router.push({ pathname: "/requests/new", params })}
            />
          )
        }
      />
      {selectedRequest && (
        <RequestSheet request={selectedRequest} onClose={() => setSelectedRequest(null)} />
      )}
    </>
  );
}
