import sharp from 'sharp';

const VIEWS = {
  sunrise: { sky: ['#6C7BB8', '#FFC48A'], sun: '#FFF1C9', hills: ['#B57F8C', '#7C5B7E', '#47405F', '#252844'] },
  ridge: { sky: ['#8EC5E8', '#EAF4EE'], sun: '#FFFFFF', hills: ['#A7C4BC', '#6F9F8C', '#3F7560', '#1F4A3B'] },
};

/** A picture of hills, for the demo crew's photos. */
export function drawView(name: keyof typeof VIEWS) {
  const { sky, sun, hills } = VIEWS[name];
  const ridges = hills.map((fill, layer) => {
    const height = (x: number) =>
      420 + layer * 110 + 50 * Math.sin(x / 170 + layer * name.length) + 14 * Math.sin(x / 47 + layer);
    const points = Array.from({ length: 121 }, (_, step) => `${step * 10},${height(step * 10)}`);
    return `<polygon points="0,900 ${points.join(' ')} 1200,900" fill="${fill}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2="0.55"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <rect width="1200" height="900" fill="url(#sky)"/><circle cx="820" cy="340" r="70" fill="${sun}"/>${ridges.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
