import { riskSnapshots } from "../../src/db/schema/results";
import { insertSnapshot } from "../support/fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

beforeEach(() => insertSnapshot(server, "student", { attendance: 70 }));

const getPath = (castKey = "student") => `/students/${server.ids[castKey]}/set-aside`;

const setAside = (until = null) =>
  server.createClientAs("counsellor").put(getPath()).send({ until });

const getAttention = async () =>
  (await server.createClientAs("secondCounsellor").get("/attention").expect(200)).body;

const isListed = async () => (await getAttention()).items.length === 1;

test("a student who is set aside moves to the second list, for every counsellor", async () => {
  await setAside("2027-01-14").expect(204);

  expect(await getAttention()).toMatchObject({
    items: [],
    setAsideItems: [{ guidance: { setAside: { until: "2027-01-14" } } }],
  });
});

test.each([
  ["2027-01-13T20:59:00Z", false],
  ["2027-01-13T21:01:00Z", true],
])("the date applies in the school's zone: at %s, listed is %s", async (time, expected) => {
  await setAside("2027-01-14").expect(204);

  server.clock.setTime(time);

  expect(await isListed()).toBe(expected);
});

test.each([null, "2027-06-01"])("worse data ends a set-aside with until = %s", async (until) => {
  await setAside(until).expect(204);

  await insertSnapshot(server, "student", { date: "2027-01-07", attendance: 65 });

  expect(await isListed()).toBe(true);
});

test("new data that is no worse does not end it", async () => {
  await setAside().expect(204);

  await insertSnapshot(server, "student", { date: "2027-01-07", attendance: 69 });

  expect(await isListed()).toBe(false);
});

test("a correction that worsens the same snapshot ends it", async () => {
  await setAside().expect(204);

  await server.ownerDb.update(riskSnapshots).set({ attendance: 60 });

  expect(await isListed()).toBe(true);
});

test("setting the student aside again starts from the worse data", async () => {
  await setAside().expect(204);
  await insertSnapshot(server, "student", { date: "2027-01-07", attendance: 60 });

  await setAside().expect(204);

  expect(await isListed()).toBe(false);
});

test("a colleague can bring the student back", async () => {
  await setAside().expect(204);

  await server.createClientAs("secondCounsellor").delete(getPath()).expect(204);

  expect(await isListed()).toBe(true);
});

test("a date that is not after today is refused", async () => {
  expect((await setAside("2027-01-07").expect(422)).body.code).toBe("date_not_in_future");
});

test("a student with no snapshot cannot be set aside", async () => {
  const { body } = await server.createClientAs("counsellor").put(getPath("sibling")).expect(422);

  expect(body.code).toBe("no_risk_data");
});

test.each(["teacher", "otherSchoolCounsellor"])("%s cannot set them aside", async (castKey) => {
  expect((await server.createClientAs(castKey).put(getPath())).status).toBe(403);
});
