// The embedded script. It is a classic script because a module cannot read its own tag.
(async (script) => {
  const connectionId = script?.dataset.connection;
  if (!(script instanceof HTMLScriptElement) || !connectionId) {
    throw new Error('the web chat script tag must have a data-connection attribute');
  }
  if (document.readyState === 'loading') {
    await new Promise((resolve) => document.addEventListener('DOMContentLoaded', resolve));
  }
  // The server writes the hash of the widget's files into this path.
  /** @type {typeof import('./main.js')} */
  const { mountWidget } = await import(new URL('assets/{version}/main.js', script.src).href);
  await mountWidget(new URL(`connections/${connectionId}`, script.src).href, connectionId);
})(document.currentScript).catch((error) => console.error('Ansero web chat:', error));
