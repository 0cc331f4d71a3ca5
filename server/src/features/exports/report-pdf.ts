import type { GeneratedFile } from "@waymark/contract/common";
import type { Locale, LocalisedText } from "@waymark/contract/locale";
import type { ReportDetail } from "@waymark/contract/reports";

import { PDF_FONTS, renderPdf } from "../../documents/pdf";

type PrintedReport = Pick<ReportDetail, "title" | "body" | "date" | "studentName" | "authorName">;

const FILE_NAME: LocalisedText = { en: "report", tr: "rapor" };

/**
 * pdfkit takes quadratic time and memory to wrap text that has no line-break opportunity. This
 * collapses runs of spaces and adds a zero-width space at least every 140 characters.
 */
function insertBreakOpportunities(text: string): string {
  return text.replace(/[ \t\r\u200B]+/g, " ").replace(/.{100}\S{0,40}/gu, "$&\u200B");
}

export function renderReportPdf(report: PrintedReport, locale: Locale): Promise<GeneratedFile> {
  const date = new Date(report.date).toLocaleDateString(locale === "en" ? "en-GB" : locale, {
    dateStyle: "long",
    timeZone: "UTC",
  });
  const byline = [report.studentName, date, report.authorName].filter(Boolean).join(" · ");
  const options = { margin: 64, info: { Title: report.title, Creator: "Waymark" } };

  return renderPdf(`${FILE_NAME[locale]}-${report.date}.pdf`, options, (document) => {
    document.font(PDF_FONTS.bold).fontSize(18).text(report.title).moveDown(0.3);
    document.font(PDF_FONTS.regular).fontSize(10).text(byline).moveDown(1.5);
    document.fontSize(11).text(insertBreakOpportunities(report.body), { lineGap: 4 });
  });
}
