import { toQR } from 'toqr';

/** ISO/IEC 18004 requires a light margin of 4 modules. */
const QUIET_ZONE_MODULES = 4;

/** Returns an SVG document. It is black on white in every theme, which scanners expect. */
export function createQrCodeSvg(text: string): string {
  const modules = toQR(text);
  const rowLength = Math.sqrt(modules.length);
  const size = rowLength + 2 * QUIET_ZONE_MODULES;
  const squares = Array.from(modules, (isDark, index) => {
    const x = QUIET_ZONE_MODULES + (index % rowLength);
    const y = QUIET_ZONE_MODULES + Math.floor(index / rowLength);
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">` +
    `<rect width="${size}" height="${size}" fill="white"/>` +
    `<path d="${squares.join('')}" fill="black"/></svg>`
  );
}

/** Returns a page with the code alone, as vector art for a paper card. */
export function createQrCodeHtml(text: string): string {
  return `<!doctype html><div style="width:120mm;margin:60mm auto 0">${createQrCodeSvg(text)}</div>`;
}
