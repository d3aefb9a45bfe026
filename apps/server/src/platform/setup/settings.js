import path from 'node:path';
import { claimDataFolder, newSigningSecret, readDemoSecrets } from './dataFolder.js';
import { parseEnvironment } from './environment.js';

const gatewayOf = (given) =>
  given.PAYMENT_GATEWAY_URL && {
    url: given.PAYMENT_GATEWAY_URL.replace(/\/$/, ''),
    key: given.PAYMENT_GATEWAY_KEY,
    timeoutMs: given.PAYMENT_TIMEOUT_MS,
    pageOrigins: given.PAYMENT_PAGE_ORIGINS ?? [new URL(given.PAYMENT_GATEWAY_URL).origin],
  };

export async function loadSettings(environment) {
  const given = parseEnvironment(environment);
  const isDemo = given.MODE === 'demo';
  const dataDir = path.resolve(given.DATA_DIR);
  await claimDataFolder(dataDir, given.MODE);
  // With no gateway, production's webhook gets a secret that nobody knows.
  const generated = isDemo ? await readDemoSecrets(dataDir) : { webhookSecret: newSigningSecret() };
  const adminPassword = given.ADMIN_PASSWORD ?? generated.adminPassword;
  return {
    mode: given.MODE,
    host: given.HOST,
    port: given.PORT,
    publicUrl: given.PUBLIC_URL,
    // Production's HTTPS always ends at a proxy.
    trustedProxies: given.TRUSTED_PROXIES ?? (isDemo ? undefined : 'loopback'),
    dataDir,
    databaseUrl: given.DATABASE_URL,
    databasePoolSize: given.DATABASE_POOL_SIZE,
    processes: given.DATABASE_URL ? given.PROCESSES : 1,
    tokenSecret: given.TOKEN_SECRET ?? generated.tokenSecret,
    webhookSecret: given.PAYMENT_WEBHOOK_SECRET ?? generated.webhookSecret,
    gateway: gatewayOf(given),
    paymentAskAfterMs: given.PAYMENT_ASK_AFTER_MS,
    localPaymentDelayMs: given.LOCAL_PAYMENT_DELAY_MS,
    mail: given.SMTP_URL && { url: given.SMTP_URL, from: given.MAIL_FROM },
    smsHook: given.SMS_HOOK_URL && { url: given.SMS_HOOK_URL, secret: given.SMS_HOOK_SECRET },
    smsCountries: given.SMS_COUNTRIES ?? (isDemo ? undefined : ['ID']),
    codeBudgets: {
      phone: { hour: given.SMS_CODES_PER_HOUR, day: given.SMS_CODES_PER_DAY },
      email: { hour: given.MAIL_CODES_PER_HOUR, day: given.MAIL_CODES_PER_DAY },
    },
    drawerLimitIdr: given.DRAWER_LIMIT_IDR,
    cashPayoutLimitIdr: given.CASH_PAYOUT_LIMIT_IDR,
    cashPayoutWaitHours: given.CASH_PAYOUT_WAIT_HOURS,
    passLimitIdr: given.PASS_LIMIT_IDR,
    admin: adminPassword && {
      email: given.ADMIN_EMAIL,
      password: adminPassword,
      isPasswordGenerated: !given.ADMIN_PASSWORD,
    },
    requiresSecondFactor: !isDemo || given.DEMO_SECOND_FACTOR,
    monitor: given.METRICS_PORT === undefined ? null : { host: given.METRICS_HOST, port: given.METRICS_PORT },
    logLevel: given.LOG_LEVEL,
  };
}
