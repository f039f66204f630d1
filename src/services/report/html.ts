/** Markup that is safe to insert as it is. Only `html` creates it. */
export interface Markup {
  readonly text: string;
}

type Interpolation = string | number | Markup | null | false | readonly Interpolation[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderInterpolation(value: Interpolation): string {
  if (value === null || value === false) return '';
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  if (typeof value === 'string') return value.replace(/[&<>"']/g, symbol => ENTITIES[symbol] ?? '');
  return 'text' in value ? value.text : value.map(renderInterpolation).join('');
}

/** A template tag that escapes every interpolated string. `null` and `false` render as nothing. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    text: literals
      .map((literal, index) => literal + renderInterpolation(values[index] ?? null))
      .join(''),
  };
}
