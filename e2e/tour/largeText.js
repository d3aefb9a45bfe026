/** Runs in the page. React keeps each element's props, from which a phone would work out its font scale. */
function scaleText(fontScale) {
  const TEXTS = '[dir="auto"], span[class*="css-"], input[class*="css-"], textarea';
  const sheet = new CSSStyleSheet();
  const known = new Set();
  document.adoptedStyleSheets.push(sheet);

  function factorOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber$'));
    for (let fiber = element[key]?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return Math.min(fontScale, props.maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function enlarge(elements) {
    elements.forEach((element) => element.removeAttribute('data-type-size'));
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [fontSize, lineHeight].map((size) => parseFloat(size) * factorOf(element));
    });
    elements.forEach((element, index) => {
      const [font, line] = sizes[index];
      const name = `${font}/${line}`;
      if (!known.has(name)) {
        const leading = line ? `${line}px` : 'normal';
        sheet.insertRule(
          `[data-type-size="${name}"]{font-size:${font}px!important;line-height:${leading}!important}`,
        );
        known.add(name);
      }
      element.setAttribute('data-type-size', name);
    });
  }

  new MutationObserver((changes) => {
    const restyled = changes.filter(({ type, target }) => type === 'attributes' && target.matches(TEXTS));
    const added = changes.some(({ type }) => type === 'childList')
      ? document.querySelectorAll(`:is(${TEXTS}):not([data-type-size])`)
      : [];
    enlarge([...new Set([...restyled.map(({ target }) => target), ...added])]);
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['style'] });
}

/**
 * Sets a phone's text size, before the pages load: type grows as React Native grows it, and boxes do not.
 * The context must block service workers, as the `fontScale` that the app reads is written into its bundle.
 */
export async function enlargeText(context, fontScale = 2) {
  await context.addInitScript(scaleText, fontScale);
  await context.route('**/_expo/static/js/**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
}
