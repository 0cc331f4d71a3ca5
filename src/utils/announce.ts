import { AccessibilityInfo, Platform } from "react-native";

/** Has the screen reader say `text`. Phones do not read out a view just because it appears. */
export function announceText(text: string): void {
  // Without `queue`, VoiceOver drops an announcement when another one or a new screen follows.
  if (Platform.OS === "ios")
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  else AccessibilityInfo.announceForAccessibility(text);
}
