import fc from "fast-check";

import { meetingFormSchema, toFormValues } from "../../src/components/meetings/meeting-form";

const VALUES = { notes: "", topic: "", durationMinutes: null, attendees: [], date: "2027-01-07" };

test("any time of day survives a save and a reload", () => {
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), (hours, minutes) => {
      const time = `${hours}:${String(minutes).padStart(2, "0")}`;

      const savedFields = meetingFormSchema.parse({ ...VALUES, time });

      expect(toFormValues(savedFields)).toEqual({ ...VALUES, time: time.padStart(5, "0") });
    }),
  );
});

test.each(["", "9", "24:00", "9:60"])("the time %j is refused", (time) => {
  const { error } = meetingFormSchema.safeParse({ ...VALUES, time });

  expect(error.issues).toMatchObject([{ path: ["time"] }]);
});
