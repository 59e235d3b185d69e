import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const PAGE_BYTES = 300 * 1024;

// Tried in order until the page fits. A long side of 2,000 pixels is about 170 dpi on A4.
const ATTEMPTS = [
  { longSide: 2000, qualities: [0.7, 0.5, 0.35] },
  { longSide: 1600, qualities: [0.45, 0.3] },
  { longSide: 1200, qualities: [0.4, 0.2] },
];

// A camera's bitmap takes tens of megabytes, too much to leave to the garbage collector.
async function withImage(context, work) {
  let image;
  try {
    image = await context.renderAsync();
    return await work(image);
  } finally {
    image?.release();
    context.release();
  }
}

function shrink(photo, longSide) {
  const context = ImageManipulator.manipulate(photo);
  const scale = longSide / Math.max(photo.width, photo.height);
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  if (scale >= 1) return context;
  return context.resize({ width: scaled(photo.width), height: scaled(photo.height) });
}

const fits = (page) => page.bytes.length <= PAGE_BYTES;

async function firstThatFits(choices, makePage) {
  let page;
  for (const choice of choices) {
    page = await makePage(choice);
    if (fits(page)) break;
  }
  return page;
}

function photoToPage(uri, readAndDiscard) {
  const encode = async (image, compress) => {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    return { bytes: await readAndDiscard(saved.uri), width: saved.width, height: saved.height };
  };
  // Loading applies the EXIF orientation, and saving drops the EXIF, with the photo's location.
  return withImage(ImageManipulator.manipulate(uri), (photo) =>
    firstThatFits(ATTEMPTS, ({ longSide, qualities }) =>
      withImage(shrink(photo, longSide), (image) =>
        firstThatFits(qualities, (quality) => encode(image, quality)),
      ),
    ),
  );
}

/** Upright JPEG pages, `{ bytes, width, height }`, made one at a time to spare memory. */
export async function photosToPages(photos, readAndDiscard) {
  const pages = [];
  for (const { uri } of photos) pages.push(await photoToPage(uri, readAndDiscard));
  return pages;
}
