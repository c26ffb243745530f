import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { MOBILE_DIRECTORY, writeMobileFile } from './writeMobileFile';

interface IconLayout {
  /** Pixels for a PNG, dp for a vector drawable. */
  size: number;
  /** The logo's share of `size`. */
  logoScale: number;
  color: string;
}

const LOGO_VIEWBOX_SIZE = 96;
const LAUNCH_LOGO_SIZE = 96;
const PRIMARY_COLORS = { light: '#0f172a', dark: '#e2e8f0' };
const IOS_CATALOG = 'ios/Tabard/Images.xcassets';

const ANDROID_DRAWABLES: Record<string, IconLayout> = {
  // Launchers may mask everything outside the central 66 dp circle. Also the monochrome layer.
  ic_launcher_foreground: { size: 108, logoScale: 0.46, color: '#ffffff' },
  ic_notification: { size: 24, logoScale: 1, color: '#ffffff' },
  launch_logo: {
    size: LAUNCH_LOGO_SIZE,
    logoScale: 1,
    color: '@color/launch_logo',
  },
};

async function readLogoPathData(): Promise<string> {
  const logoPath = path.join(MOBILE_DIRECTORY, 'assets/logo.svg');
  const pathData = / d="([^"]+)"/.exec(await readFile(logoPath, 'utf8'))?.[1];
  if (!pathData) {
    throw new Error(`${logoPath} must contain a path with a d attribute`);
  }
  return pathData;
}

function getViewport(logoScale: number): {
  viewportSize: number;
  inset: number;
} {
  const viewportSize = Math.round(LOGO_VIEWBOX_SIZE / logoScale);
  return { viewportSize, inset: (viewportSize - LOGO_VIEWBOX_SIZE) / 2 };
}

function renderVectorDrawable(
  pathData: string,
  { size, logoScale, color }: IconLayout,
): string {
  const { viewportSize, inset } = getViewport(logoScale);
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/logo.svg by npm run generate:icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group android:translateX="${inset}" android:translateY="${inset}">
        <path android:fillColor="${color}" android:pathData="${pathData}" />
    </group>
</vector>
`;
}

function renderBitmap(
  pathData: string,
  { size, logoScale, color }: IconLayout,
): Sharp {
  const { viewportSize, inset } = getViewport(logoScale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="${-inset} ${-inset} ${viewportSize} ${viewportSize}">
    <path fill="${color}" d="${pathData}"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png();
}

async function writeAndroidIcons(pathData: string): Promise<void> {
  for (const [name, layout] of Object.entries(ANDROID_DRAWABLES)) {
    await writeMobileFile(
      `android/app/src/main/res/drawable/${name}.xml`,
      renderVectorDrawable(pathData, layout),
    );
  }
}

async function writeIosIcons(pathData: string): Promise<void> {
  // App Store Connect rejects an icon that has an alpha channel.
  const appIcon = renderBitmap(pathData, {
    size: 1024,
    logoScale: 0.7,
    color: '#ffffff',
  }).flatten({ background: PRIMARY_COLORS.light });
  await writeMobileFile(
    `${IOS_CATALOG}/AppIcon.appiconset/icon.png`,
    await appIcon.toBuffer(),
  );

  for (const [appearance, color] of Object.entries(PRIMARY_COLORS)) {
    for (const pixelRatio of [2, 3]) {
      const size = LAUNCH_LOGO_SIZE * pixelRatio;
      await writeMobileFile(
        `${IOS_CATALOG}/LaunchLogo.imageset/${appearance}@${pixelRatio}x.png`,
        await renderBitmap(pathData, { size, logoScale: 1, color }).toBuffer(),
      );
    }
  }
}

const logoPathData = await readLogoPathData();
await writeAndroidIcons(logoPathData);
await writeIosIcons(logoPathData);
console.log('Wrote the Android and iOS icons');
