import { compile } from 'html-to-text';

const convert = compile({
  wordwrap: false,
  preserveNewlines: true,
  // Deeper than any real review, and shallow enough for the phone's call stack.
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'blockquote', format: 'block' },
  ],
});

// Anything else in angle brackets, such as "<sigh>", is the reviewer's own words.
const NOT_A_TAG =
  /<(?!\/?(?:a|b|blockquote|br|del|div|em|i|li|ol|p|s|span|strong|u|ul)(?:\s+[\w-]+=[^<>]*|\s*\/?)>)/gi;

export function plainText(html: string): string {
  const text = html.replace(/\r\n?/g, '\n');
  return /[<&]/.test(text)
    ? convert(text.replace(NOT_A_TAG, '&lt;'))
        .replace(/\n{3,}/g, '\n\n')
        .trim()
    : text;
}
