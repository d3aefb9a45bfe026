// In a browser gestures need no root, so their library can wait for the rest of the app.
export { Fragment as default } from 'react';
