const aCheckout = async ({ owner }) =>
  (await owner.startTopUp({ networkCode: 'bali_bus', amountIdr: 10_000 })).checkoutUrl;
const IF_BUILT = [200, 404];

/**
 * The routes outside the endpoint table, as `[status, urlOf?]`. They read no token, so every caller gets
 * the same. A picture and a checkout are guarded by an address that cannot be guessed.
 */
export const PAGES = {
  'GET /': [302],
  'GET /app': [302],
  'GET /app/*': [IF_BUILT, () => '/app/'],
  'GET /console': [302],
  'GET /console/*': [IF_BUILT, () => '/console/'],
  'GET /docs': [200],
  'GET /docs/json': [200],
  'GET /docs/yaml': [200],
  'GET /docs/static/index.html': [302],
  'GET /docs/static/swagger-initializer.js': [200],
  'GET /docs/static/*': [200, () => '/docs/static/index.css'],
  // The folder cannot be listed.
  'GET /media/*': [400, () => '/media/'],
  'GET /checkout/:providerRef': [200, aCheckout],
  'POST /checkout/:providerRef': [400, aCheckout],
  'GET /demo/validators': [200],
  // Without an upgrade. socket.js has the rest.
  'GET /socket': [404],
};
