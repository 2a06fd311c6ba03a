async function sendRequest(path, options) {
  const response = await fetch(path, options);
  if (response.ok) return response.json();
  throw new Error(
    response.status === 400
      ? (await response.json()).detail
      : 'That didn’t work. The terminal shows why.',
  );
}

export function callSimulator(method, path, body) {
  return sendRequest(`/simulator${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

export function uploadFile(file) {
  const body = new FormData();
  body.set('file', file);
  return sendRequest('/files', { method: 'POST', body });
}
