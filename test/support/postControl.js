/** Calls a `/control/` route of the fakes server (docs/development.md). */
export async function postControl(fakesUrl, name, body) {
  const response = await fetch(`${fakesUrl}/control/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`/control/${name} failed: ${await response.text()}`);
  return response.json();
}
