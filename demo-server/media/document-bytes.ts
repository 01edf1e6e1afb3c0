import type { DocumentSpec } from '../library/specs'

/** One page that shows the name. Viewers rebuild the table of offsets that it leaves out. */
function pdfOf(name: string) {
  const page = `BT /F1 24 Tf 72 720 Td (${name.replace(/\.pdf$|[^\w ]/g, '')}) Tj ET`
  return [
    '%PDF-1.4',
    '1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj',
    '2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj',
    '3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R',
    '/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Times-Roman>>>>>>>> endobj',
    `4 0 obj <</Length ${page.length}>> stream\n${page}\nendstream endobj`,
    'trailer <</Root 1 0 R>>\n%%EOF\n',
  ].join('\n')
}

/** Anything but a PDF only begins as a zip archive does. */
export const documentBytes = ({ name, content }: DocumentSpec) =>
  Buffer.from(content ?? (/\.pdf$/i.test(name) ? pdfOf(name) : `PK\x03\x04${name}`))
