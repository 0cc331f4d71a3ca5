import { exportsApi } from "../api/exports.api";
import { meetingsApi } from "../api/meetings.api";
import { useFileShare } from "./useFileShare";
import { usePagedRead, useRead } from "./useRead";
import { useWrite } from "./useWrite";

export const useMeetings = (studentId: string) =>
  usePagedRead(meetingsApi.listMeetings, { params: { id: studentId }, query: {} });

export const useMeeting = (id: string) => useRead(meetingsApi.getMeeting, { params: { id } });

export const useCreateMeeting = () => useWrite(meetingsApi.createMeeting);

export const useUpdateMeeting = () => useWrite(meetingsApi.updateMeeting);

export const useDeleteMeeting = () => useWrite(meetingsApi.deleteMeeting, { refetchScreen: false });

export const useShareMeetingLog = () => useFileShare(exportsApi.exportMeetingLog);
