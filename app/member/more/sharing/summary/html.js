const ENTITY_BY_CHARACTER = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return String(value).replace(/[&<>"']/g, (character) => ENTITY_BY_CHARACTER[character]);
}

/**
 * A template tag that escapes every value except another `html` result, and joins arrays. The
 * result's `text` is the markup.
 */
export function html([firstLiteral, ...literals], ...values) {
  const parts = values.map((value, index) => serializeValue(value) + literals[index]);
  return new Markup(firstLiteral + parts.join(''));
}
