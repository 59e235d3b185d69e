import { degrees, PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

const COURTESIES = [
  'Untuk itu kami mohon kesediaan Bapak/Ibu untuk menunjuk pejabat yang dapat kami hubungi, sehingga waktu, tempat dan kelengkapannya dapat dibicarakan lebih lanjut.',
  'Berkas pendukung akan kami sampaikan bila diperlukan. Jawaban dapat dikirim ke sekretariat kami pada hari kerja, pukul 08.00 sampai 15.00, dengan menyebutkan nomor surat ini.',
];

/** A one-page PDF that looks like a letter laid a little askew on a scanner. */
export async function drawScan({ sender, number, subject, text }) {
  const pdf = await PDFDocument.create();
  const [plain, bold] = await Promise.all(
    [StandardFonts.TimesRoman, StandardFonts.TimesRomanBold].map((font) => pdf.embedFont(font)),
  );
  const page = pdf.addPage();
  const write = (words, y, more) =>
    page.drawText(words, {
      x: 70,
      y,
      size: 12,
      lineHeight: 19,
      maxWidth: 450,
      font: plain,
      rotate: degrees(0.4),
      ...more,
    });

  page.drawRectangle({ ...page.getSize(), color: rgb(0.98, 0.97, 0.94) });
  write(sender.toUpperCase(), 760, { font: bold, size: 15 });
  page.drawLine({ start: { x: 70, y: 745 }, end: { x: 525, y: 748 }, thickness: 1.5 });
  const [opening, ...closing] = text.split('\n\n');
  const paragraphs = [
    `Nomor: ${number}\nPerihal: ${subject}`,
    'Yth. Kepala Kepolisian Daerah\ndi tempat',
    'Dengan hormat,',
    opening,
    ...COURTESIES,
    ...closing,
  ];
  write(paragraphs.join('\n \n'), 715);
  write('Hormat kami,', 190, { x: 380 });
  page.drawCircle({
    x: 385,
    y: 140,
    size: 36,
    borderWidth: 2,
    borderColor: rgb(0.35, 0.3, 0.7),
    borderOpacity: 0.6,
  });
  page.drawSvgPath('M0 0 C20 -40 20 30 40 -10 S60 20 110 -8', {
    x: 385,
    y: 140,
    borderWidth: 1.2,
    borderColor: rgb(0.1, 0.1, 0.4),
  });
  return { name: `${subject}.pdf`, bytes: await pdf.save() };
}
