import { capitalizeText } from './capitalizeText';

export function formatSentence(text: string): string {
  return capitalizeText(text).replace(/\.?$/, '.');
}
