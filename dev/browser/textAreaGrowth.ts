/** On a phone a multiline input grows with its text, and its scroll bar takes no space. */
export function enableTextAreaGrowth(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('textarea { field-sizing: content; scrollbar-width: none; }');
  document.adoptedStyleSheets.push(styleSheet);
}
