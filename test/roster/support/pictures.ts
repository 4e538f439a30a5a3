import { readFileSync } from "node:fs";

/** A photo and its label: the team, the upload date and the expected shifts. */
export function loadPhoto(name) {
  const readFixture = (extension) =>
    readFileSync(new URL(`../../fixtures/rosters/${name}.${extension}`, import.meta.url));
  return { bytes: readFixture("jpg"), label: JSON.parse(readFixture("json").toString()) };
}

/**
 * A PDF with one page per content stream. Streams can use the font /F (Helvetica) and, if `jpeg`
 * is given, the image /I.
 */
export function createPdf(
  contents,
  { pageEntries = "/MediaBox [0 0 400 300]", jpeg, streamEntries = "", trailerEntries = "" } = {},
) {
  const formatStream = (entries, data) =>
    `<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`;
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Count ${contents.length} /Kids [${contents.map((_, index) => `${5 + 2 * index} 0 R`).join(" ")}] >>`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
    jpeg
      ? formatStream(
          `/Subtype /Image /Width ${jpeg.width} /Height ${jpeg.height} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`,
          jpeg.bytes.toString("latin1"),
        )
      : "null",
    ...contents.flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R ${pageEntries} /Contents ${6 + 2 * index} 0 R /Resources << /Font << /F 3 0 R >> /XObject << /I 4 0 R >> >> >>`,
      formatStream(streamEntries, content),
    ]),
  ];
  let body = "%PDF-1.4\n";
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>\nstartxref\n${body.length}\n%%EOF`;
  return Buffer.from(body + crossReferences + trailer, "latin1");
}
