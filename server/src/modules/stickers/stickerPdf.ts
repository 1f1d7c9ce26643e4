import {join} from 'node:path';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import {PUBLIC_DIRECTORY} from '../../http/renderPage.ts';
import {createCodeUrl, formatCode} from './code.ts';
import type {RequestDetails} from './requestService.ts';

type Document = PDFKit.PDFDocument;

// Every length in this file, font sizes included, is in millimetres.
const POINTS_PER_MILLIMETER = 72 / 25.4;
const STICKER_SIZE = 85;
const BLEED = 2;
const CROP_MARK_LENGTH = 4;
const COLUMN_OFFSETS = [16, 109];
const ROW_OFFSETS = [13, 106, 199];
const QR_PANEL = {x: 16.5, y: 16, size: 52};
const QUIET_ZONE_MODULES = 4;
const ADDRESS_LABEL = {x: 16, y: 40, width: 105, height: 70, padding: 8};

const COLORS = {
  black: '#08080A',
  white: '#FFFFFF',
  primary: '#C91D24',
  accent: '#FF6B66',
  muted: '#5B5D66',
};
const FONTS = {
  regular: join(PUBLIC_DIRECTORY, 'fonts/Nunito-Regular.ttf'),
  bold: join(PUBLIC_DIRECTORY, 'fonts/Nunito-Bold.ttf'),
  black: join(PUBLIC_DIRECTORY, 'fonts/Nunito-Black.ttf'),
};
const TAGLINES = {
  en: 'Scan to start a game',
  nl: 'Scan en start een partij',
  fr: 'Scannez et lancez une partie',
};
const COUNTRY_NAMES = {NL: 'NETHERLANDS', BE: 'BELGIUM'};

/** The top left corner of each sticker on an A4 sheet, and their common size. */
export const SHEET_LAYOUT = {
  stickerSize: STICKER_SIZE,
  positions: ROW_OFFSETS.flatMap(y => COLUMN_OFFSETS.map(x => ({x, y}))),
};

function addPage(document: Document): void {
  document.addPage({size: 'A4', margin: 0}).scale(POINTS_PER_MILLIMETER);
}

function drawWordmark(
  document: Document,
  x: number,
  y: number,
  color: string,
  dotColor: string,
): void {
  document.font(FONTS.black).fontSize(8).fillColor(color).text('Carreau', x, y, {lineBreak: false});
  document
    .fillColor(dotColor)
    .text('.', x + document.widthOfString('Carreau'), y, {lineBreak: false});
}

function drawBall(
  document: Document,
  x: number,
  y: number,
  radius: number,
  colors: string[],
): void {
  const [highlightX, highlightY] = [x - radius * 0.3, y - radius * 0.45];
  const gradient = document.radialGradient(
    highlightX,
    highlightY,
    0,
    highlightX,
    highlightY,
    radius * 1.6,
  );
  colors.forEach((color, index) => gradient.stop(index / (colors.length - 1), color));
  document.circle(x, y, radius).fill(gradient);
}

function drawQrCode(document: Document, content: string): void {
  // Level Q restores a quarter of the code, which a weathered sticker needs.
  const {modules} = QRCode.create(content, {errorCorrectionLevel: 'Q'});
  document.roundedRect(QR_PANEL.x, QR_PANEL.y, QR_PANEL.size, QR_PANEL.size, 3).fill(COLORS.white);
  document.save().translate(QR_PANEL.x, QR_PANEL.y);
  document.scale(QR_PANEL.size / (modules.size + 2 * QUIET_ZONE_MODULES));
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) {
        document.rect(column + QUIET_ZONE_MODULES, row + QUIET_ZONE_MODULES, 1, 1);
      }
    }
  }
  // One fill for all modules leaves no seams between them.
  document.fill(COLORS.black).restore();
}

function drawCropMarks(document: Document): void {
  for (const edge of [0, STICKER_SIZE]) {
    for (const start of [-BLEED - CROP_MARK_LENGTH, STICKER_SIZE + BLEED]) {
      document.moveTo(edge, start).lineTo(edge, start + CROP_MARK_LENGTH);
      document.moveTo(start, edge).lineTo(start + CROP_MARK_LENGTH, edge);
    }
  }
  document.lineWidth(0.1).stroke(COLORS.black);
}

function drawSticker(document: Document, code: string, url: string, tagline: string): void {
  const bleedSize = STICKER_SIZE + 2 * BLEED;
  const bandTop = 70.5;
  const centered = {width: STICKER_SIZE, align: 'center'} as const;
  document.rect(-BLEED, -BLEED, bleedSize, bleedSize).fill(COLORS.black);
  document.rect(-BLEED, bandTop, bleedSize, STICKER_SIZE + BLEED - bandTop).fill(COLORS.primary);
  drawWordmark(document, QR_PANEL.x, 3.4, COLORS.white, COLORS.accent);
  drawBall(document, 60.5, 8.8, 4.2, ['#FFFFFF', '#B9BEC8', '#6A707C', '#2B2E36']);
  drawBall(document, 67, 11.5, 1.5, ['#FF9A92', '#E8393C', '#C01A20', '#7E0C11']);
  drawQrCode(document, url);
  document.fillColor(COLORS.white);
  document
    .font(FONTS.black)
    .fontSize(5.4)
    .text(formatCode(code), 0, bandTop + 0.6, centered);
  document
    .font(FONTS.bold)
    .fontSize(3.4)
    .text(tagline, 0, bandTop + 7.2, centered);
}

function drawAddressPage(document: Document, request: RequestDetails, codes: string[]): void {
  const {x, y, width, height, padding} = ADDRESS_LABEL;
  const addressLines = [
    request.recipientName,
    `${request.street} ${request.houseNumber}`,
    `${request.postcode}  ${request.city.toUpperCase()}`,
    COUNTRY_NAMES[request.countryCode],
  ].join('\n');
  const textOptions = {width: width - 2 * padding};
  const maxTextHeight = height - 2 * padding - 12;

  document.font(FONTS.black).fontSize(6).fillColor(COLORS.black).text('Address label', x, 16);
  document
    .font(FONTS.regular)
    .fontSize(3.6)
    .fillColor(COLORS.muted)
    .text(`Request ${request.id}. Print at 100% and cut along the dashed line.`);
  document
    .rect(x, y, width, height)
    .lineWidth(0.2)
    .dash(2, {space: 1.5})
    .stroke(COLORS.muted)
    .undash();
  drawWordmark(document, x + padding, y + padding - 2, COLORS.black, COLORS.primary);

  let fontSize = 5.5;
  document.font(FONTS.bold).fillColor(COLORS.black);
  while (document.fontSize(fontSize).heightOfString(addressLines, textOptions) > maxTextHeight) {
    fontSize -= 0.25;
  }
  document.text(addressLines, x + padding, y + padding + 12, textOptions);

  document
    .font(FONTS.black)
    .fontSize(6)
    .text('In this envelope', x, y + height + 14);
  document.font(FONTS.regular).fontSize(4.5).text(codes.map(formatCode).join('\n'));
}

/** Returns a stream of A4 pages: the stickers, with bleed and crop marks, and then the address label. */
export function createStickerPdf(
  publicUrl: string,
  request: RequestDetails,
  codes: string[],
): NodeJS.ReadableStream {
  const document = new PDFDocument({
    autoFirstPage: false,
    font: FONTS.regular,
    info: {Title: `Carreau stickers ${request.id}`},
  });
  const {positions} = SHEET_LAYOUT;
  for (let firstIndex = 0; firstIndex < codes.length; firstIndex += positions.length) {
    addPage(document);
    for (const [index, {x, y}] of positions.entries()) {
      const code = codes[firstIndex + index];
      if (code) {
        document.save().translate(x, y);
        drawCropMarks(document);
        drawSticker(
          document,
          code,
          createCodeUrl(publicUrl, code),
          TAGLINES[request.player.language],
        );
        document.restore();
      }
    }
  }
  addPage(document);
  drawAddressPage(document, request, codes);
  document.end();
  return document;
}
