import escapeHtml from 'escape-html';

/** Markup that is safe to send as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

type Piece = Html | Html[] | string | number | false | null | undefined;

function render(piece: Piece): string {
  if (piece instanceof Html) return piece.markup;
  if (Array.isArray(piece)) return piece.map(render).join('');
  return piece || piece === 0 ? escapeHtml(String(piece)) : '';
}

/** Whatever is put into this template is escaped, unless it came from this template. */
export const html = (parts: TemplateStringsArray, ...pieces: Piece[]) =>
  new Html(String.raw({ raw: parts }, ...pieces.map(render)));

/** With no "<" in the JSON, no text in it can end the script element. */
export const structuredData = (data: object) =>
  new Html(`<script type="application/ld+json">${JSON.stringify(data).replaceAll('<', '\\u003c')}</script>`);
