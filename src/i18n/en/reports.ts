export const reports = {
  title: "Reports",
  report: "Report",
  latest: "Latest reports",
  emptyTitle: "No reports.",
  emptyText: "Reports appear here once the school has sent them.",
};
