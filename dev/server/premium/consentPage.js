import { TEST_DOMAIN, TEST_LOGIN } from './testLogin.js';

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; padding: 24px 16px; background: #f1f5f9; color: #1e293b; font: 16px/1.45 system-ui, sans-serif; }
  main { max-width: 400px; margin: 0 auto; padding: 24px; border-radius: 16px; background: #fff; }
  h1 { margin: 4px 0 8px; font-size: 22px; line-height: 1.25; }
  p { margin: 0; color: #566378; font-size: 14px; }
  p[role=alert] { margin-top: 12px; color: #c81e1e; }
  form { display: grid; gap: 16px; margin-top: 20px; }
  .field { display: grid; gap: 4px; font-size: 14px; font-weight: 600; }
  .field input { width: 100%; height: 44px; padding: 0 12px; border: 1px solid #7b8799; border-radius: 8px; font: 16px system-ui, sans-serif; }
  .permission { display: flex; gap: 12px; padding: 12px; border-radius: 8px; background: #f1f5f9; font-size: 14px; }
  .permission input { flex: none; width: 20px; height: 20px; margin: 0; accent-color: #1d4ed8; }
  .actions { display: flex; flex-direction: row-reverse; gap: 12px; }
  button { flex: 1; height: 44px; border: 1px solid #1d4ed8; border-radius: 22px; background: #fff; color: #1d4ed8; font: 600 16px system-ui, sans-serif; cursor: pointer; }
  button[value=allow] { background: #1d4ed8; color: #fff; }
`;

export function renderConsentPage({ hasError = false } = {}) {
  const error = `<p role="alert">Use an address at ${TEST_DOMAIN} and the password ${TEST_LOGIN.password}.</p>`;
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to Test Drive</title>
<link rel="icon" href="data:,">
<style>${STYLES}</style>
<main>
  <p>Test Drive</p>
  <h1>Tuckreel wants access to your drive</h1>
  <p>This drive runs on your computer. Each address at ${TEST_DOMAIN} has its own.</p>
  ${hasError ? error : ''}
  <form method="post">
    <label class="field">Email <input name="email" type="email" value="${TEST_LOGIN.email}" required></label>
    <label class="field">Password <input name="password" type="password" value="${TEST_LOGIN.password}" autocomplete="off" required></label>
    <label class="permission">
      <input name="drivePermission" type="checkbox" checked>
      See, create and delete only the files that Tuckreel makes
    </label>
    <div class="actions">
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="cancel" formnovalidate>Cancel</button>
    </div>
  </form>
</main>
</html>`;
}
