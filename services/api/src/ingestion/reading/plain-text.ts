import { decodeHTMLStrict } from 'entities';
import { compile, type HtmlToTextOptions } from 'html-to-text';

const BLOCK_TAGS = 'p|br|div|ul|ol|li|h[1-6]|table|tr|td|section|article|blockquote|hr';
const OTHER_TAGS = 'a|b|i|u|em|strong|span|font|img|script|style|iframe|svg';
// Only known or closing tags make a text HTML, so "<rh@example.mg>" and "List<T>" stay as they are.
const ANY_TAG = new RegExp(
  `<(?:(?:${BLOCK_TAGS}|${OTHER_TAGS})(?:[\\s/][^<>]*)?|/[a-z][\\w:]*)>|<!--`,
  'i',
);
const BLOCK_TAG = new RegExp(`</?(?:${BLOCK_TAGS})[\\s/>]`, 'i');
const ESCAPED_HTML = /&lt;(?:br ?\/?|\/(?:p|div|li|strong|b|h[1-6]))&gt;/i;
const BRACKET_OF_NO_TAG = /<(?![a-z][\w:-]*[\s/>]|[/!?])/gi;
const TWICE_ESCAPED_ENTITY = /&amp;(?=#?\w+;)/g;
/** Control characters, invisible marks that reorder text, and halves of a broken emoji. */
const UNPRINTABLE = /[^\P{Cc}\n]|[\u00ad\u200b\u202a-\u202e\u2066-\u2069\ufeff\p{Cs}]/gu;
const COLOUR_CODE = /[^\P{Cc}\n]\[[\d;]*m/gu;
const NEEDS_TIDYING = /[^\n -~¡-¬®-ÿ’•…–€œ]| {2}| \n|\n |\n\n\n/;

const LINE = { leadingLineBreaks: 1, trailingLineBreaks: 1 };
const HTML_OPTIONS: HtmlToTextOptions = {
  wordwrap: false,
  limits: { maxDepth: 200 },
  formatters: {
    cell(element, walk, builder) {
      walk(element.children, builder);
      builder.addInline(' ');
    },
  },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ', ...LINE } },
    { selector: 'blockquote', format: 'block' },
    { selector: 'hr', format: 'block' },
    { selector: 'tr', format: 'block', options: LINE },
    ...['td', 'th'].map((selector) => ({ selector, format: 'cell' })),
    ...['img', 'script', 'style', 'title'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
};
const convertBlocks = compile(HTML_OPTIONS);
const convertInline = compile({ ...HTML_OPTIONS, preserveNewlines: true });

function removeMarkup(text: string): string {
  if (ANY_TAG.test(text)) {
    const html = text.replace(BRACKET_OF_NO_TAG, '&lt;').replace(TWICE_ESCAPED_ENTITY, '&');
    // With no block tags, the text's own line breaks are all the layout that it has.
    return BLOCK_TAG.test(html) ? convertBlocks(html) : convertInline(html);
  }
  if (!text.includes('&')) return text;
  if (ESCAPED_HTML.test(text)) return removeMarkup(decodeHTMLStrict(text));
  return decodeHTMLStrict(text.replace(TWICE_ESCAPED_ENTITY, '&'));
}

function tidy(text: string): string {
  if (!NEEDS_TIDYING.test(text)) return text.trim();
  return text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replaceAll('\t', ' ')
    .replace(COLOUR_CODE, '')
    .replace(UNPRINTABLE, '')
    .replace(/[ \u00a0]{2,}|\u00a0/g, ' ')
    .replace(/ \n ?|\n /g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .normalize('NFC')
    .trim();
}

/** HTML, escaped HTML or plain text, as plain text with its line breaks. */
export function toPlainText(text: string): string {
  return tidy(removeMarkup(text));
}

export function toPlainLine(text: string): string {
  return toPlainText(text).replace(/\n+/g, ' ');
}
