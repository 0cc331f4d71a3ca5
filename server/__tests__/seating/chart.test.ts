import PdfParser from "pdf2json";

import { setUpTestServer } from "../support/test-server";
import { enrolStudents } from "./enrol-students";

const server = setUpTestServer();

const requestChart = (layout, castKey = "teacher") =>
  server
    .createClientAs(castKey)
    .post("/seating/chart")
    .send({ classId: server.ids.class10B, ...layout });

/** The lines of text on each page. */
async function readPageLines({ base64 }) {
  const { Pages } = await new Promise((resolve, reject) => {
    const parser = new PdfParser();
    parser.on("pdfParser_dataReady", resolve).on("pdfParser_dataError", reject);
    parser.parseBuffer(Buffer.from(base64, "base64"));
  });
  return Pages.map((page) => page.Texts.map((text) => decodeURIComponent(text.R[0].T)));
}

test("the chart holds only its headings and the names, with Turkish letters intact", async () => {
  const [studentId] = await enrolStudents(server, ["Işıl İğdeli Öztürk"]);
  const { student, classmate } = server.ids;
  const seats = [studentId, student, classmate].map((id, row) => ({ row, col: 0, studentId: id }));
  const rules = [{ kind: "apart", studentIds: [student, classmate] }];

  const { body } = await requestChart({ rows: 3, cols: 2, seats, rules })
    .set("Accept-Language", "tr")
    .expect(200);

  expect(await readPageLines(body)).toEqual([
    ["Oturma planı · 10-B", "Sınıfın önü", "Işıl İğdeli Öztürk", "Defne Aydın", "Umut Kara"],
  ]);
});

test("a very long name in the last desk of the largest grid stays on the page", async () => {
  const [studentId] = await enrolStudents(server, ["Abdurrahman ".repeat(16)]);

  const { body } = await requestChart({
    rows: 12,
    cols: 12,
    seats: [{ row: 11, col: 11, studentId }],
  }).expect(200);

  expect(await readPageLines(body)).toHaveLength(1);
});

test("a teacher of another class gets no chart", async () => {
  await requestChart({ rows: 2, cols: 2 }, "otherTeacher").expect(403);
});
