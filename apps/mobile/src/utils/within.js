/** What `promise` resolves to, or undefined after `ms`. */
export function within(ms, promise) {
  let timer;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  return Promise.race([promise, timeUp]).finally(() => clearTimeout(timer));
}
