// A stand-in for the system font scale, which react-native-web ignores.
import type { CDPSession, Page } from 'playwright-core';
import type { TextProps } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;
const BUNDLE_URL_PATTERN = /\/index-\w+\.js$/;
const REPORTED_FONT_SCALE = 'fontScale: 1,';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps;
}

/** Scales the text of every document that `page` loads: the preview and the server's pages. */
export async function installFontScale(
  page: Page,
  devTools: CDPSession,
  fontScale: number,
): Promise<void> {
  await devTools.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_BROWSER_FONT_SIZE * fontScale },
  });
  const declarations = [findTextProps, setTextScale, scaleText, observeTexts].map(String);
  await page.addInitScript(`${declarations.join('\n')}\nobserveTexts(${fontScale});`);
}

/** Makes `useWindowDimensions` return `fontScale` after the next load of the preview. */
export async function overrideReportedFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route(BUNDLE_URL_PATTERN, async (route) => {
    const bundle = await (await route.fetch()).text();
    if (!bundle.includes(REPORTED_FONT_SCALE)) {
      throw new Error(`the preview bundle does not contain "${REPORTED_FONT_SCALE}"`);
    }
    await route.fulfill({
      body: bundle.replaceAll(REPORTED_FONT_SCALE, `fontScale: ${fontScale},`),
    });
  });
}

// The functions below run in the browser, so they can refer only to each other.

function observeTexts(fontScale: number): void {
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('#root [style*="font-size"]')) {
      scaleText(element, fontScale);
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit } = findTextProps(element);
  if (allowFontScaling === false) return;
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  setTextScale(element, scale);
  if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
    setTextScale(element, (scale * (element.clientWidth - 1)) / element.scrollWidth);
  }
}

/** An animation overrides the inline style, which keeps the unscaled values that React sets. */
function setTextScale(element: HTMLElement, scale: number): void {
  const { fontSize, lineHeight } = element.style;
  const scaledStyle = {
    fontSize: `calc(${fontSize} * ${scale})`,
    ...(lineHeight && { lineHeight: `calc(${lineHeight} * ${scale})` }),
  };
  if (element.dataset.scaledFontSize === scaledStyle.fontSize) return;
  element.dataset.scaledFontSize = scaledStyle.fontSize;
  element.animate(scaledStyle, { fill: 'forwards' });
}

/** The scaling props do not reach the DOM, so this reads them from the element's component. */
function findTextProps(element: HTMLElement): TextProps {
  const entries = Object.entries(element) as [string, Fiber][];
  let fiber = entries.find(([key]) => key.startsWith('__reactFiber$'))?.[1].return;
  while (fiber && !fiber.memoizedProps.style) fiber = fiber.return;
  return fiber?.memoizedProps ?? {};
}
