import sharp from 'sharp';

/** A JPEG of a blue and white vase against a wall. Each `seed` gives other bytes and another wall. */
export function drawnVase({ width = 1280, height = 960, seed = 0 } = {}): Promise<Buffer> {
  const body = `M178 40H222Q212 52 212 74C212 98 262 108 262 156C262 204 226 226 224 250L230 262H170L176 250
    C174 226 138 204 138 156C138 108 188 98 188 74Q188 52 178 40Z`;
  const flowers = [156, 186, 216, 246].flatMap((x, column) =>
    [132, 166, 200].map((y) => {
      const petals = [0, 60, 120].map((turn) => `<ellipse rx="11" ry="3.5" transform="rotate(${turn})"/>`);
      return `<g transform="translate(${x} ${y + (column % 2) * 12})">${petals.join('')}</g>`;
    }),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300">
    <defs>
      <linearGradient id="glaze"><stop stop-color="#c3cad6"/><stop offset=".35" stop-color="#fff"/><stop offset="1" stop-color="#aab3c4"/></linearGradient>
      <clipPath id="body"><path d="${body}"/></clipPath>
    </defs>
    <rect x="-999" y="-999" width="2400" height="2400" fill="hsl(${(35 + seed * 47) % 360}, 12%, ${62 + (seed % 7)}%)"/>
    <rect x="-999" y="236" width="2400" height="1200" fill="#7b6a58"/>
    <ellipse cx="208" cy="263" rx="52" ry="7" opacity=".3"/>
    <path d="${body}" fill="url(#glaze)"/>
    <g clip-path="url(#body)" fill="#23408e">
      ${flowers.join('')}
      <path d="M0 46H400V52H0ZM0 92H400V95H0ZM0 100H400V110H0ZM0 230H400V240H0ZM0 246H400V249H0Z"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}

/** What Chromium's fake camera plays: a 4:2:0 JPEG, twice. At an odd width it would play blank frames. */
export async function cameraFilm(picture: Buffer): Promise<Buffer> {
  const { width, height } = (await sharp(picture).metadata()).autoOrient;
  const even = sharp(picture)
    .rotate()
    .resize(width - (width % 2), height - (height % 2));
  const frame = await even.jpeg({ quality: 90, chromaSubsampling: '4:2:0' }).toBuffer();
  return Buffer.concat([frame, frame]);
}
