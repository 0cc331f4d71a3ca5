import { router } from "expo-router";

/** A screen opened from a link has nothing behind it, so back leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** `name` lets the screen's header name the student without a second request. */
export function openStudentScreen(
  screen: "results" | "risk" | "sel" | "reports",
  id: string,
  name: string | undefined,
): void {
  router.push({ pathname: `/students/[id]/${screen}`, params: name ? { id, name } : { id } });
}
