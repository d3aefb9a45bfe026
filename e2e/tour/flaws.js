import { messages } from '@bus-ticket-running/text';

/** Runs in the page: the words of the screen in front, what does not fit it, and its nameless controls. */
function inspect() {
  const inFront = [...document.querySelectorAll('#root *')].filter(
    (element) => !element.closest('[inert], [aria-hidden="true"], svg') && element.checkVisibility(),
  );
  const ownText = (element) => [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
  const describe = (element) => element.ariaLabel || element.innerText || element.outerHTML.slice(0, 200);
  const controls = inFront.filter((element) => element.tabIndex >= 0 && !element.matches('iframe, main'));

  function slidesSideways(element) {
    if (!element) return false;
    return getComputedStyle(element).overflowX === 'auto' || slidesSideways(element.parentElement);
  }

  function sticksOut(element) {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !slidesSideways(element.parentElement);
  }

  /** A column that its neighbours have left a few letters wide. */
  function isSqueezed(element) {
    const emPx = parseFloat(getComputedStyle(element).fontSize);
    return element.offsetWidth < 3 * emPx && element.offsetHeight > 4 * emPx;
  }

  const written = inFront.filter((element) => ownText(element).length > 0);
  return {
    texts: [
      ...written.map((element) => element.textContent),
      ...inFront.flatMap((element) => [element.ariaLabel, element.placeholder]),
    ].filter(Boolean),
    overflowing: [...written, ...controls].filter(sticksOut).map(describe),
    squeezed: written.filter(isSqueezed).map(describe),
    roleless: controls.filter((each) => !each.matches('[role], a, button, input, textarea')).map(describe),
    nameless: controls.filter((each) => !each.ariaLabel && !each.innerText.trim()).map(describe),
  };
}

const textsOf = (words) => (typeof words === 'string' ? [words] : Object.values(words).flatMap(textsOf));
const INDONESIAN = new Set(textsOf(messages.id));
const ONLY_ENGLISH = new Set(textsOf(messages.en).filter((text) => !INDONESIAN.has(text)));
const UNFILLED = new RegExp(`\\b(${Object.keys(messages.en).join('|')})\\.\\w|{{|\\b(undefined|null|NaN)\\b`);

/** What is wrong with the screen in front, a line for each flaw. */
export async function findFlaws(page, language) {
  const { texts, overflowing, squeezed, roleless, nameless } = await page.evaluate(inspect);
  const isUntranslated = (text) => UNFILLED.test(text) || (language === 'id' && ONLY_ENGLISH.has(text));
  return [
    ...texts.filter(isUntranslated).map((text) => `Not translated: ${text}`),
    ...overflowing.map((what) => `Wider than the screen: ${what}`),
    ...squeezed.map((what) => `Squeezed: ${what}`),
    ...roleless.map((what) => `No role: ${what}`),
    ...nameless.map((what) => `No label: ${what}`),
  ];
}
