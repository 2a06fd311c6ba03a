import type { FilledTemplate, Template, TemplateVariable } from '../../api/templates';
import { capitalizeText } from '../../lib/capitalizeText';
import { fillPlaceholders } from '../../lib/placeholders';

// Hermes has no Intl.DisplayNames.
const languageNames: Partial<Record<string, string>> = {
  ar: 'Arabic',
  de: 'German',
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  hi: 'Hindi',
  id: 'Indonesian',
  it: 'Italian',
  nl: 'Dutch',
  pt: 'Portuguese',
  ru: 'Russian',
  tr: 'Turkish',
  zh: 'Chinese',
};

/** Turns "invoice_ready" into "Invoice ready". */
export function formatTemplateName(name: string): string {
  return capitalizeText(name.replaceAll('_', ' '));
}

/** Turns "pt_BR" into "Portuguese (BR)". */
export function formatLanguage(code: string): string {
  const [language = code, region] = code.split('_');
  const name = languageNames[language] ?? language.toUpperCase();
  return region ? `${name} (${region})` : name;
}

export function formatVariableLabel(variable: TemplateVariable, template: Template): string {
  const { component, name, button_index } = variable;
  if (button_index !== null) return `End of the “${template.buttons[button_index]?.title}” link`;
  const label = /^\d+$/.test(name) ? `Variable ${name}` : formatTemplateName(name);
  return component === 'header' ? `${label} (heading)` : label;
}

/** WhatsApp refuses a value with a line break, a tab or a run of spaces. */
function normalizeValue(value: string): string {
  return value.replace(/\s+/g, ' ').trim();
}

/** A placeholder without a value stays visible. */
export function fillTemplate(template: Template, values: Record<string, string>) {
  const fillText = (text: string, component: TemplateVariable['component']) =>
    fillPlaceholders(
      text,
      (name) => normalizeValue(values[`${component}_${name}`] ?? '') || undefined,
    );
  const filledTemplate: FilledTemplate = {
    ...template,
    header_text: template.header_text && fillText(template.header_text, 'header'),
    values,
  };
  return { body: fillText(template.body, 'body'), filledTemplate };
}

/** The heading in bold, the body, and the footer in italics. */
export function formatTemplateText({ header_text, footer }: FilledTemplate, body: string): string {
  return [header_text && `*${header_text}*`, body, footer && `_${footer}_`]
    .filter(Boolean)
    .join('\n');
}
