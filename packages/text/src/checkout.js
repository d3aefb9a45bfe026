import en from './messages/en/checkoutPage.js';
import id from './messages/id/checkoutPage.js';

/** The wording of the server's checkout pages, by language. It stands apart so that the app does not carry it. */
export const checkoutWords = { en, id };
