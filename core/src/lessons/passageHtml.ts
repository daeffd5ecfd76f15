const HEADING = /^#\s+/;
const LIST_POINT = /^[-*•]\s+/;

function element(tag: string, text: string): string {
  return `<${tag}>${text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)}</${tag}>`;
}

function lineHtml(line: string): string {
  if (HEADING.test(line)) return element('h2', line.replace(HEADING, ''));
  if (LIST_POINT.test(line)) return `<ul>${element('li', line.replace(LIST_POINT, ''))}</ul>`;
  return line && element('p', line);
}

/** Each line is a paragraph, a heading ("# ") or a list point ("- "). Whatever else is typed stays text. */
export function passageHtml(passage: string): string {
  return passage
    .split('\n')
    .map((line) => lineHtml(line.trim()))
    .join('')
    .replaceAll('</ul><ul>', '');
}
