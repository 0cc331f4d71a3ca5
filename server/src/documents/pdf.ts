import { buffer } from "node:stream/consumers";

import type { GeneratedFile } from "@waymark/contract/common";
import PDFDocument from "pdfkit";

/** PDF's built-in fonts lack Turkish letters. */
export const PDF_FONTS = {
  regular: require.resolve("dejavu-fonts-ttf/ttf/DejaVuSans.ttf"),
  bold: require.resolve("dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf"),
};

export async function renderPdf(
  fileName: string,
  options: PDFKit.PDFDocumentOptions,
  drawContent: (document: PDFKit.PDFDocument) => void,
): Promise<GeneratedFile> {
  const document = new PDFDocument({ size: "A4", font: PDF_FONTS.regular, ...options });
  drawContent(document);
  document.end();
  const bytes = await buffer(document);
  return { fileName, mediaType: "application/pdf", base64: bytes.toString("base64") };
}
