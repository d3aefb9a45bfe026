/** For the web twins: a browser saves a file where a phone opens its share sheet. */
export function saveDownload(href, fileName) {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
