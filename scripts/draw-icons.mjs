// Draws the app's icon for phones and for the web's manifest, and the bare mark that the splash screen and Android's adaptive icon use.
import sharp from 'sharp';

const STRIPE = 120;
const awning = [0, 1, 2, 3, 4].map(index => {
  const [top, bottom] = [262 + index * 100, 212 + index * STRIPE];
  return `<path d="M${top} 262h100L${bottom + STRIPE} 410v20a60 60 0 0 1 -${STRIPE} 0v-20z" opacity="${index % 2 ? 0.6 : 1}"/>`;
});
// The shop's front, with a tick cut out of it.
const front = `<path fill-rule="evenodd" d="M268 524h488v204a34 34 0 0 1 -34 34h-420a34 34 0 0 1 -34 -34z
  M408 646l34 -34l44 44l96 -96l34 34l-130 130z"/>`;

const draw = (file, { ground = 'none', scale, size = 1024 }) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
      <rect width="1024" height="1024" fill="${ground}"/>
      <g fill="#fff" transform="translate(512 512) scale(${scale}) translate(-512 -512)">${awning.join('')}${front}</g>
    </svg>`)
  )
    .resize(size)
    .png({ palette: true })
    .toFile(`app/${file}`);

await draw('assets/icon.png', { ground: '#1565C0', scale: 1.1 });
// Android crops an adaptive icon to its middle two thirds.
await draw('assets/mark.png', { scale: 0.8 });
// A maskable icon keeps only its middle four fifths.
for (const size of [192, 512]) await draw(`public/icon-${size}.png`, { ground: '#1565C0', scale: 1, size });
