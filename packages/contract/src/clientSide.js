// What it takes to call the API and read our QRs. Nothing here imports zod, except through `calls.js`.
export * from './answers.js';
export * from './boarding/codes.js';
export * from './calls.js';
export * from './client.js';
export * from './intents/sender.js';
export * from './limits.js';
export * from './socket.js';
