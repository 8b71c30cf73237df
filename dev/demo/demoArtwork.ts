import type { Artwork } from '../../src/platform/MediaLibrary';

function createArtwork(dominantColor: string, shapes: string): Artwork {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="600" height="600">${shapes}</svg>`;
  return { dominantColor, uri: `data:image/svg+xml;base64,${btoa(svg)}` };
}

function drawSky(topColor: string, bottomColor: string): string {
  return `<linearGradient id="s" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient><rect width="100" height="100" fill="url(#s)"/>`;
}

function drawEach(colors: string[], drawShape: (color: string, index: number) => string): string {
  return colors.map(drawShape).join('');
}

export const DEMO_ARTWORK = {
  harbour: createArtwork(
    '#d9532c',
    drawSky('#45184a', '#ff9a4d') +
      '<circle cx="62" cy="52" r="19" fill="#ffe3a8"/><rect y="62" width="100" height="38" fill="#38122e"/>' +
      drawEach(
        ['#ffd08a', '#f7924f', '#d9532c', '#93303a'],
        (color, index) =>
          `<rect x="${44 + index * 4}" y="${66 + index * 7}" width="${36 - index * 8}" height="2.6" rx="1.3" fill="${color}"/>`,
      ) +
      '<path d="M27 28V57H11ZM29 36L39 57H29ZM11 59H41L36 65H15Z" fill="#220b20"/>',
  ),
  tide: createArtwork(
    '#1f74ad',
    drawSky('#0b2547', '#14508a') +
      '<circle cx="28" cy="26" r="10" fill="#f2f0dc"/>' +
      drawEach(
        ['#1f74ad', '#3fa0cf', '#86d0e8', '#e2f5f7'],
        (color, index) =>
          `<path d="M0 ${52 + index * 12}q12.5 -11 25 0t25 0t25 0t25 0V100H0Z" fill="${color}"/>`,
      ),
  ),
  keys: createArtwork(
    '#c9962b',
    '<rect width="100" height="100" fill="#f1e7cf"/><circle cx="66" cy="36" r="25" fill="#e0a526"/>' +
      drawEach(
        ['#1d1d20', '#1d1d20', '#c8402c', '#1d1d20'],
        (color, index) =>
          `<rect x="${14 + index * 17}" y="${30 + ((index * 13) % 30)}" width="11" height="70" fill="${color}"/>`,
      ),
  ),
  pines: createArtwork(
    '#2f7d52',
    drawSky('#dcebc0', '#8cc084') +
      drawEach(
        ['#6bab72', '#4a9462', '#2f7d52', '#1a5a3e', '#103c2c'],
        (color, index) =>
          `<path d="M${(index * 43 + 18) % 100} ${14 + index * 9}l30 90h-60Z" fill="${color}"/>`,
      ),
  ),
  neon: createArtwork(
    '#8a35d6',
    drawSky('#150a33', '#3c1470') +
      drawEach(
        ['#5a2bd0', '#8a35d6', '#e040b5', '#ff8ac2'],
        (color, index) =>
          `<path d="M${12 + index * 9} 100V56a${38 - index * 9} ${38 - index * 9} 0 0 1 ${76 - index * 18} 0V100" fill="none" stroke="${color}" stroke-width="5"/>`,
      ),
  ),
};
