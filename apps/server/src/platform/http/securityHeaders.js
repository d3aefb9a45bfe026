const A_YEAR_SEC = 31_536_000;

function contentPolicy({ publicUrl, gateway }) {
  const ours = ["'self'", publicUrl].filter(Boolean).join(' ');
  return [
    "default-src 'none'",
    // The QR decoder is WebAssembly.
    "script-src 'self' 'wasm-unsafe-eval'",
    // React Native for Web and MUI write their styles into the page.
    "style-src 'self' 'unsafe-inline'",
    `img-src ${ours} data: blob:`,
    "font-src 'self' data:",
    "connect-src 'self' data: blob:",
    // A gateway's page may pass the payer on to any bank.
    `frame-src ${[ours, ...(gateway ? ['https:', ...gateway.pageOrigins] : [])].join(' ')}`,
    "worker-src 'self'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/**
 * Guards whatever a browser may show: the app, the console, the docs and the server's own pages, which
 * bring a stricter policy. The API's JSON is never shown or cached, so it is spared the bytes.
 */
export function addSecurityHeaders(http, settings) {
  const policy = contentPolicy(settings);
  const headers = {
    // A checkout's address must not reach the gateway's analytics, nor a picture's any other site.
    'referrer-policy': 'no-referrer',
    'permissions-policy': 'camera=(self), geolocation=(self), microphone=()',
    'cross-origin-opener-policy': 'same-origin-allow-popups',
    ...(settings.mode === 'production' && { 'strict-transport-security': `max-age=${A_YEAR_SEC}` }),
  };
  http.addHook('onSend', (request, reply, payload, done) => {
    if (!request.routeOptions.config.endpoint) {
      reply.headers(headers);
      if (!reply.hasHeader('content-security-policy')) reply.header('content-security-policy', policy);
    }
    done();
  });
}
