// Thumbnail artwork as SVG. The origin is the image center; a scene's subject fits within 65 units
// of it and its background extends to 200, so one drawing serves landscape and portrait images.

const drawPath = (path, fill, opacity = 1) =>
  `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
const drawLine = (path, stroke, width) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
const drawCircle = (x, y, radius, fill, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
const drawRect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const drawGroup = (transform, shapes) => `<g transform="${transform}">${shapes.join('')}</g>`;
const drawRepeated = (count, draw) => Array.from({ length: count }, (_, i) => draw(i)).join('');
const drawTerrain = (outline, fill) => drawPath(`${outline} V200 H-200 Z`, fill);

const CREAM = '#fff3d1';
const GREEN = '#3f9d5a';
const RED = '#e2432f';

const drawSun = (x, y, radius) =>
  drawCircle(x, y, radius * 1.9, CREAM, 0.12) +
  drawCircle(x, y, radius * 1.4, CREAM, 0.2) +
  drawCircle(x, y, radius, CREAM);
const drawStars = () =>
  drawRepeated(70, (i) =>
    drawCircle(
      ((i * i * 37) % 331) - 165,
      ((i * 53) % 150) - 130,
      0.5 + (i % 3) * 0.2,
      '#fff',
      0.8,
    ),
  );
const drawPine = (x, y, scale, fill) =>
  drawGroup(`translate(${x} ${y}) scale(${scale})`, [
    drawPath('M0 -42 L9 -24 H5 L13 -10 H8 L17 6 H-17 L-8 -10 H-13 L-5 -24 H-9 Z', fill),
  ]);

/** Each scene takes `getColor(lightness, hueOffset)` and returns its shapes, back to front. */
const SCENES = {
  hills: (getColor) => [
    drawSun(38, -34, 21),
    drawTerrain('M-200 30 Q-40 30 60 8 T200 14', getColor(42)),
    drawTerrain('M-200 -6 Q-70 -14 30 40 T200 50', getColor(30)),
    drawTerrain('M-200 70 Q0 44 200 82', getColor(19)),
    drawPine(-48, 58, 1.1, getColor(14)) + drawPine(-22, 60, 0.75, getColor(14)),
  ],
  mountains: (getColor) => [
    drawSun(44, -32, 17),
    drawTerrain('M-200 30 L-120 -20 L-60 20 L20 -4 L60 10 L120 -26 L200 30', getColor(58, 20)),
    drawTerrain('M-200 90 L-110 50 L-16 -52 L48 26 L74 8 L200 100', getColor(36)),
    drawPath('M-16 -52 L7 -24 L-6 -29 L-14 -17 L-24 -30 L-41 -25 Z', '#fff', 0.92),
    drawTerrain('M-200 20 L-130 30 L-60 66 L10 48 L80 72 L150 40 L200 50', getColor(18)),
  ],
  gate: (getColor) => [
    drawSun(96, -42, 17),
    drawTerrain('M-200 50 Q-130 20 -100 -30 H-84 Q-50 26 60 46 L200 30', getColor(42, 15)),
    drawPath('M-100 -30 H-84 L-70 -11 L-82 -15 L-91 -7 L-100 -15 L-114 -11 Z', '#fff'),
    drawTerrain('M-200 66 Q0 46 200 66', getColor(18)),
    drawRect(-35, -26, 9, 90, RED) + drawRect(26, -26, 9, 90, RED),
    drawRect(-47, -8, 94, 7, RED) + drawRect(-3, -26, 6, 20, RED) + drawRect(-50, -29, 100, 8, RED),
    drawPath('M-62 -41 Q0 -30 62 -41 L56 -29 Q0 -24 -56 -29 Z', getColor(12)),
  ],
  sea: (getColor) => [
    drawSun(34, 4, 26),
    drawRect(-200, 20, 400, 180, getColor(28, -95)),
    drawRepeated(6, (i) => drawRect(8 + i * 4, 26 + i * 10, 52 - i * 8, 2.5, getColor(78, 40), 1)),
    drawPath('M-34 -42 Q-8 -6 -6 34 H-34 Z M-38 -28 L-62 34 H-38 Z', '#fff'),
    drawPath('M-66 38 H0 L-11 50 H-56 Z', getColor(12, -95)),
  ],
  desert: (getColor) => [
    drawSun(-36, -30, 23),
    drawTerrain('M-200 24 Q-120 -4 -40 20 Q60 -22 200 24', getColor(46, 6)),
    drawTerrain('M-200 30 Q-60 66 60 36 T200 44', getColor(34)),
    drawTerrain('M-200 76 Q0 52 200 74', getColor(20)),
    drawLine('M36 66 V2 M36 42 Q18 42 18 22 M36 32 Q53 32 53 14', getColor(13), 8),
  ],
  city: (getColor) => [
    drawStars(),
    drawSun(38, -54, 13),
    drawRepeated(15, (i) =>
      drawRect(i * 23 - 170, ((i * 29) % 47) - 22, 21, 200, getColor(36, 10)),
    ),
    drawRepeated(11, (i) =>
      drawGroup(`translate(${i * 31 - 168} ${((i * 41) % 67) - 20})`, [
        drawRect(0, 0, 29, 220, getColor(13), 1),
        drawRepeated(45, (cell) => {
          const fill = (cell * cell + i * 3) % 7 < 3 ? '#ffd76a' : getColor(21);
          return drawRect(4 + (cell % 3) * 8, 6 + Math.floor(cell / 3) * 10, 4.5, 5, fill);
        }),
      ]),
    ),
  ],
  aurora: (getColor) => [
    drawRect(-200, -200, 400, 400, getColor(17)),
    drawStars(),
    drawRepeated(14, (i) =>
      drawPath(
        `M-200 10 Q-100 -50 0 -6 T200 -40 v${-4 - i * 4} Q100 ${34 - i * 4} 0 ${-10 - i * 4} T-200 ${6 - i * 4} Z`,
        getColor(60, i * 7 - 95),
        0.11,
      ),
    ),
    drawTerrain('M-200 72 H200', getColor(7)),
    drawRepeated(14, (i) => drawPine(i * 25 - 162, 70, 0.7 + ((i * 7) % 5) * 0.16, getColor(7))),
  ],
  plate: (getColor) => [
    drawGroup('rotate(18)', [drawRect(-48, -84, 96, 168, getColor(30), 4)]),
    drawCircle(3, 5, 61, '#000', 0.2) + drawCircle(0, 0, 60, '#fffaf0'),
    drawCircle(0, 0, 46, '#f0e6d2') + drawCircle(0, 0, 37, '#dd9f35'),
    drawRepeated(14, (i) =>
      drawGroup(`rotate(${i * 26})`, [drawLine('M-8 -36 A27 27 0 0 1 16 12', '#fbd36b', 3)]),
    ),
    drawCircle(0, 0, 15, RED) + drawCircle(-22, 17, 6, RED) + drawCircle(24, -15, 5, RED),
    drawPath('M0 0 Q2 -17 17 -14 Q15 1 0 0 Q-15 5 -16 -9 Q-4 -12 0 0', GREEN),
  ],
  guitar: () => [
    drawCircle(0, 0, 104, '#fff', 0.08) + drawCircle(0, 0, 72, '#fff', 0.12),
    drawGroup('rotate(28) translate(0 6)', [
      drawCircle(0, 40, 39, '#7a3d1a') + drawCircle(0, -2, 29, '#7a3d1a'),
      drawCircle(0, 40, 36, '#f2b25c') + drawCircle(0, -2, 26, '#f2b25c'),
      drawRect(-6, -84, 12, 84, '#4a2512') + drawRect(-9, -102, 18, 22, '#7a3d1a', 3),
      drawCircle(0, 10, 14, '#b8702c') + drawCircle(0, 10, 11.5, '#2b150a'),
      drawRect(-14, 44, 28, 7, '#4a2512', 2),
      drawRepeated(6, (i) => drawLine(`M${i * 1.8 - 4.5} -92 V47`, CREAM, 0.45)),
    ]),
  ],
  shelf: (getColor) => [
    drawCircle(0, -4, 74, '#fff', 0.16),
    drawPath('M-66 42 H66 L78 62 H-54 Z', '#000', 0.13) + drawRect(-68, 34, 136, 9, '#a9642c', 2),
    drawRect(-56, -16, 12, 50, CREAM, 1) + drawRect(-43, -24, 14, 58, RED, 1),
    drawRect(-28, -10, 10, 44, getColor(20, 50), 1) + drawCircle(-3, 24, 10, '#fbd36b'),
    drawRepeated(5, (i) =>
      drawGroup(`translate(36 12) rotate(${i * 24 - 48})`, [
        drawPath('M0 0 Q-11 -28 0 -52 Q11 -28 0 0', i % 2 ? '#17603a' : '#0f4a2c'),
      ]),
    ),
    drawPath('M20 8 H52 L47 34 H25 Z', '#fff'),
  ],
};

export const SCENE_NAMES = Object.keys(SCENES);

/** Returns an SVG document of `width` by `height` pixels, in a 16:9 or 9:16 ratio. */
export function drawScene({ scene, hue, width, height }) {
  const getColor = (lightness, hueOffset = 0) =>
    `hsl(${(hue + hueOffset + 360) % 360}, ${35 + lightness * 0.7}%, ${lightness}%)`;
  const viewBox = width > height ? '-160 -90 320 180' : '-72 -128 144 256';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">
    <linearGradient id="background" x2="0" y2="1">
      <stop offset="0.2" stop-color="${getColor(44)}"/>
      <stop offset="0.62" stop-color="${getColor(70, 35)}"/>
    </linearGradient>
    ${drawRect(-200, -200, 400, 400, 'url(#background)')}
    ${SCENES[scene](getColor).join('')}
  </svg>`;
}
