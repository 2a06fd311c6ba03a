/** On a phone a multiline input grows with its text. A textarea does so only with this rule. */
export function enableTextAreaGrowth(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('textarea { field-sizing: content; }');
  document.adoptedStyleSheets.push(styleSheet);
}
