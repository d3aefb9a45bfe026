import { invitationLink } from '@bus-ticket-running/contract';

const table = (rows) =>
  rows
    .filter(([, value]) => value)
    .map(([name, value]) => `  ${name.padEnd(15)}${value}`)
    .join('\n');

function describeDemo({ adminPasswordWorks }, { admin }, base) {
  const password = admin.isPasswordGenerated ? admin.password : '(as set in ADMIN_PASSWORD)';
  return {
    headline: 'in demo mode: sign-in codes are shown and no money is real.',
    rows: [
      ['Codes to scan', `${base}/demo/validators`],
      ['API docs', `${base}/docs`],
      ['Console', `${base}/console/`],
      ['  e-mail', adminPasswordWorks && admin.email],
      ['  password', adminPasswordWorks && password],
    ],
  };
}

const describeProduction = ({ url, needsAdmin }, { mail, smsHook, gateway }, base) => ({
  headline: 'in production mode.',
  rows: [
    ['Console', `${base}/console/`],
    ['  no admin yet', needsAdmin && 'run: bus-ticket-running make-admin <e-mail>'],
    ['Listening on', url],
    ['Codes by', [mail && 'e-mail', smsHook && 'SMS'].filter(Boolean).join(' and ')],
    ['Payments', gateway ? `through ${new URL(gateway.url).host}` : 'at counters only: no gateway is set'],
  ],
});

/** What is printed once the server is ready. */
export function describeServer(started, settings) {
  const base = settings.publicUrl ?? started.url;
  const describe = settings.mode === 'demo' ? describeDemo : describeProduction;
  const { headline, rows } = describe(started, settings, base);
  const invitation = started.invitation && invitationLink(base, started.invitation);
  return `
Bus Ticket Running is ready, ${headline}

${table([['App', `${base}/app/`], ...rows, ['Invitation', invitation]])}

${table([
  ['Metrics', started.monitorUrl && `${started.monitorUrl}/metrics`],
  ['Data', settings.dataDir],
])}
`;
}
