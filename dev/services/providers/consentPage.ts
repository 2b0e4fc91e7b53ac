import escape from 'lodash/escape';

interface ConsentPage {
  email: string;
  scope: string;
  allowUrl: string;
  denyUrl: string;
}

/** The preview cannot receive a deep link, so a page that it opened posts the redirect URL to it. */
export function renderConsentPage({email, scope, allowUrl, denyUrl}: ConsentPage): string {
  return `<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Test account</title>
<body style="font: 16px/1.5 system-ui; max-width: 24em; margin: 3em auto; padding: 0 1em">
  <h1>Test account</h1>
  <p>Afterword asks for access to <b>${escape(email)}</b>:</p>
  <p><code>${escape(scope)}</code></p>
  <p><a href="${escape(allowUrl)}">Allow</a> · <a href="${escape(denyUrl)}">Deny</a></p>
  <script>
    addEventListener('click', event => {
      if (opener && event.target.href) {
        event.preventDefault();
        opener.postMessage(event.target.href, '*');
      }
    });
  </script>
</body>`;
}
