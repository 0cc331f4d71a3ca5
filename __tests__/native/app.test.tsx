/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import "@shopify/react-native-skia/jestSetup";
import "expo-router/testing-library";

import { act, configure, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo, AppState } from "react-native";

import { SCREENS } from "../../dev/samples/screens";
import { loadDraft, saveDraft } from "../../src/offline/drafts";
import { fillField, openScreen, pressButton, setUpNativeApp } from "../../test-utils/native-app";
import { SAMPLE_ID } from "../../test-utils/sample-replies";

jest.mock("../../src/routes", () => ({
  routeContext: jest.requireActual("expo-router/testing-library").getMockContext("app"),
}));

configure({ asyncUtilTimeout: 20_000 });

const app = setUpNativeApp();

const STUDENT_QUERY = `studentId=${SAMPLE_ID}&name=Defne`;
const NEW_MEETING_URL = `/meetings/new?${STUDENT_QUERY}`;
const EDIT_MEETING_URL = `/meetings/${SAMPLE_ID}/edit`;
const MEETING_DRAFT_KEY = `meeting:${SAMPLE_ID}`;
const OUTDATED_DRAFT_TITLE = "This has changed since your draft";

/** A browser shows text that is outside a Text component. A phone does not. */
function listBareStrings(node) {
  if (Array.isArray(node)) return node.flatMap(listBareStrings);
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : listBareStrings(node.children ?? []);
}

const listWrites = () =>
  app.sendRequest.mock.calls.filter(
    ([{ method, url }]) => method !== "get" && !url.startsWith("/auth"),
  );

describe.each([
  ["filled", { isEmpty: false }],
  ["empty", { isEmpty: true }],
])("with %s replies", (_, replyOptions) => {
  test.each(["student", "parent", "counsellor"])(
    "a %s's screens render natively",
    async (role) => {
      await app.signIn(role, replyOptions);
      const faults = [];

      for (const { pathPattern } of SCREENS.filter((sample) => sample.role === role)) {
        await openScreen(
          `${pathPattern.replace(/\[\w+\]/g, SAMPLE_ID)}?${STUDENT_QUERY}`,
          "replace",
        );
        if (screen.queryByText("Something went wrong")) throw new Error(`${pathPattern} crashed`);
        faults.push(...listBareStrings(screen.toJSON()).map((text) => `${pathPattern}: "${text}"`));
      }

      expect(faults).toEqual([]);
    },
    120_000,
  );
});

describe("a form", () => {
  beforeEach(() => app.signIn("counsellor"));

  const waitUntilFormCloses = () =>
    waitFor(() => expect(screen.queryAllByLabelText("Notes").length).toBe(0));

  /** The form is the first screen of its own stack, so iOS reports the swipe to the parent stack. */
  async function swipeBack() {
    const guardedScreens = screen.root.findAll(
      (node) => node.type === "RNSScreen" && node.props.preventNativeDismiss,
    );
    await act(async () =>
      fireEvent(guardedScreens.at(-2), "nativeDismissCancelled", {
        nativeEvent: { dismissCount: 1 },
      }),
    );
  }

  test("asks before a swipe back discards typed text", async () => {
    await openScreen(NEW_MEETING_URL);
    await fillField("Notes", "Spoke about mornings.");

    await swipeBack();

    expect(screen.getByText("Discard your changes?")).toBeVisible();
  });

  test("closes once the discard after a swipe back is confirmed", async () => {
    await openScreen(NEW_MEETING_URL);
    await fillField("Notes", "Spoke about mornings.");
    await swipeBack();

    await pressButton("Discard");

    await waitUntilFormCloses();
  });

  test("announces a field's error", async () => {
    await openScreen(`/sent/tasks/new?${STUDENT_QUERY}`);

    await pressButton("Send task");

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      "Title: This is required.",
      { queue: true },
    );
  });

  test("leaves no draft when a field loses focus after the save", async () => {
    await openScreen(EDIT_MEETING_URL);
    await fillField("Notes", "Edited");
    const { onBlur } = screen.getByLabelText("Notes").props;
    // A phone blurs the field while the screen animates out.
    jest.spyOn(router, "back").mockImplementationOnce(() => onBlur());

    await pressButton("Save");

    await waitFor(() => expect(router.back).toHaveBeenCalled());
    expect(await loadDraft(MEETING_DRAFT_KEY)).toBeUndefined();
  });

  test("saves a draft of the current version without a question", async () => {
    await saveDraft(MEETING_DRAFT_KEY, { values: { notes: "Draft" }, version: 1 });
    await openScreen(EDIT_MEETING_URL);
    await screen.findByDisplayValue("Draft");

    await pressButton("Save");

    await waitUntilFormCloses();
    expect(listWrites()).toHaveLength(1);
  });

  test("asks before a draft replaces a newer version", async () => {
    await saveDraft(MEETING_DRAFT_KEY, { values: { notes: "Draft" }, version: 1 });
    app.replyOverrides["/meetings/:id"] = { version: 2 };
    await openScreen(EDIT_MEETING_URL);
    await screen.findByText(OUTDATED_DRAFT_TITLE);

    await pressButton("Save");

    expect(screen.getByRole("button", { name: "Replace" })).toBeVisible();
    expect(listWrites()).toEqual([]);
  });

  test("keeps an outdated draft's version when the draft is edited", async () => {
    await saveDraft(MEETING_DRAFT_KEY, { values: { notes: "Draft" }, version: 1 });
    app.replyOverrides["/meetings/:id"] = { version: 2 };
    await openScreen(EDIT_MEETING_URL);
    await screen.findByDisplayValue("Draft");

    await fillField("Notes", "Edited");

    expect(await loadDraft(MEETING_DRAFT_KEY)).toMatchObject({
      values: { notes: "Edited" },
      version: 1,
    });
  });
});

test("an open sheet is hidden in the app switcher", async () => {
  await app.signIn("counsellor");
  await openScreen("/settings");
  await pressButton("Sign out");

  AppState.currentState = "inactive";
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("inactive")),
  );

  expect(screen.getByRole("button", { name: "Cancel" })).not.toBeVisible();
});
