import type { GeneratedFile } from "@waymark/contract/common";
import type { Locale, LocalisedText } from "@waymark/contract/locale";
import { findSeatAt, type Grid, listDesks, type Seat } from "@waymark/contract/seating-layout";

import { PDF_FONTS, renderPdf } from "../../documents/pdf";
import type { Roster } from "./roster";

const TITLE: LocalisedText = { en: "Seating chart", tr: "Oturma planı" };
const FRONT_LABEL: LocalisedText = { en: "Front of the room", tr: "Sınıfın önü" };
const FILE_NAME: LocalisedText = { en: "seating-chart.pdf", tr: "oturma-plani.pdf" };

// Lengths are in PDF points.
const MARGIN = 32;
const GAP = 6;
const BOX_PADDING = 3;
const BOX_RADIUS = 5;
const HEADING_HEIGHT = 26;
const GRID_TOP = MARGIN + 2 * (HEADING_HEIGHT + GAP);
const MAX_DESK_HEIGHT = 90;
const MAX_FONT_SIZE = 14;
const MIN_FONT_SIZE = 5;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Sets the largest font size at which `text` fits without breaking a word. */
function fitFontSize(document: PDFKit.PDFDocument, text: string, width: number, height: number) {
  const words = text.split(/\s+/);
  for (let fontSize = MAX_FONT_SIZE; fontSize >= MIN_FONT_SIZE; fontSize--) {
    document.fontSize(fontSize);
    const fitsWidth = words.every((word) => document.widthOfString(`${word} `) <= width);
    if (fitsWidth && document.heightOfString(text, { width }) <= height) return;
  }
}

function drawCentredText(document: PDFKit.PDFDocument, text: string, box: Box): void {
  const width = box.width - 2 * BOX_PADDING;
  const height = box.height - 2 * BOX_PADDING;
  fitFontSize(document, text, width, height);
  const textHeight = document.heightOfString(text, { width });
  const top = box.y + (box.height - Math.min(textHeight, height)) / 2;
  document.text(text, box.x + BOX_PADDING, top, {
    width,
    height,
    align: "center",
    ellipsis: textHeight > height,
  });
}

function drawLabelledBox(document: PDFKit.PDFDocument, label: string | undefined, box: Box): void {
  document.roundedRect(box.x, box.y, box.width, box.height, BOX_RADIUS).stroke();
  if (label) drawCentredText(document, label, box);
}

/** One landscape page for the classroom wall. It takes no rules, so a blocked desk looks empty. */
export function renderSeatingChart(
  { rows, cols, seats }: Grid & { seats: Seat[] },
  { className, students }: Roster,
  locale: Locale,
): Promise<GeneratedFile> {
  const title = `${TITLE[locale]} · ${className}`;
  const options = { layout: "landscape", margin: 0, lang: locale, info: { Title: title } } as const;

  return renderPdf(FILE_NAME[locale], options, (document) => {
    const gridWidth = document.page.width - 2 * MARGIN;
    const gridHeight = document.page.height - MARGIN - GRID_TOP;
    const deskWidth = (gridWidth + GAP) / cols - GAP;
    const deskHeight = Math.min((gridHeight + GAP) / rows - GAP, MAX_DESK_HEIGHT);

    document.lineWidth(0.5).font(PDF_FONTS.bold);
    drawCentredText(document, title, {
      x: MARGIN,
      y: MARGIN,
      width: gridWidth,
      height: HEADING_HEIGHT,
    });

    document.font(PDF_FONTS.regular);
    drawLabelledBox(document, FRONT_LABEL[locale], {
      x: MARGIN + gridWidth / 4,
      y: MARGIN + HEADING_HEIGHT + GAP,
      width: gridWidth / 2,
      height: HEADING_HEIGHT,
    });

    for (const desk of listDesks({ rows, cols })) {
      const studentId = findSeatAt(seats, desk)?.studentId;
      const student = students.find(({ id }) => id === studentId);
      drawLabelledBox(document, student?.displayName, {
        x: MARGIN + desk.col * (deskWidth + GAP),
        y: GRID_TOP + desk.row * (deskHeight + GAP),
        width: deskWidth,
        height: deskHeight,
      });
    }
  });
}
