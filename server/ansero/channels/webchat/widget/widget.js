// The embedded script. It is a classic script because a module cannot read its own tag.
(async (script) => {
  const connectionId = script?.dataset.connection;
  if (!(script instanceof HTMLScriptElement) || !connectionId) {
    throw new Error('the web chat script tag must have a data-connection attribute');
  }
  if (document.readyState === 'loading') {
    await new Promise((resolve) => document.addEventListener('DOMContentLoaded', resolve));
  }
  // The server fills in the hash of the widget's files and the paths of its modules.
  const assetsUrl = new URL('assets/{version}/', script.src).href;
  // main.js alone would cost a round trip for each level of imports.
  await Promise.all('{module_paths}'.split(' ').map((path) => import(assetsUrl + path)));
  /** @type {typeof import('./main.js')} */
  const { mountWidget } = await import(`${assetsUrl}main.js`);
  await mountWidget(new URL(`connections/${connectionId}`, script.src).href, connectionId);
})(document.currentScript).catch((error) => console.error('Ansero web chat:', error));
