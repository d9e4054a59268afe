import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumPath } from '../dev/chromium';
import { MARK_PATH, MARK_SIZE } from '../src/constants/mark';
import { colors } from '../src/constants/theme';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Reelember/Images.xcassets';
const CENTRE = MARK_SIZE / 2;
const GLOW = '#4d2000';

const LAUNCHER_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

/** As in LaunchScreen, which takes over from the native one. */
const LAUNCH_MARK_POINTS = 120;

const mark = (scale: number) =>
  `<path d="${MARK_PATH}" fill="${colors.accent}" fill-rule="evenodd" transform="scale(${scale})" transform-origin="center"/>`;

const icon = (cornerRadius: number) => `
  <radialGradient id="glow" cy="0.6" r="0.62">
    <stop stop-color="${GLOW}"/>
    <stop offset="1" stop-color="${colors.ground}"/>
  </radialGradient>
  <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#glow)"/>
  ${mark(0.75)}`;

function star(): string {
  const points = Array.from({ length: 10 }, (_, index) => {
    const radius = index % 2 === 0 ? 46 : 22;
    const angle = (index * Math.PI) / 5;
    return [CENTRE + radius * Math.sin(angle), 54 - radius * Math.cos(angle)];
  });
  return `<polygon points="${points.join(' ')}" fill="white" stroke="white" stroke-width="9" stroke-linejoin="round"/>`;
}

/** Android masks adaptive and splash icons to the middle two thirds of their canvas. */
const markVector = (markDp: number, canvasDp: number) => `\
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasDp}dp"
    android:height="${canvasDp}dp"
    android:viewportWidth="${MARK_SIZE}"
    android:viewportHeight="${MARK_SIZE}">
    <group
        android:pivotX="${CENTRE}"
        android:pivotY="${CENTRE}"
        android:scaleX="${(markDp / canvasDp).toFixed(3)}"
        android:scaleY="${(markDp / canvasDp).toFixed(3)}">
        <path
            android:fillColor="${colors.accent}"
            android:fillType="evenOdd"
            android:pathData="${MARK_PATH}" />
    </group>
</vector>
`;

const glowVector = `\
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0 0H108V108H0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="radial"
                android:centerX="54"
                android:centerY="61"
                android:gradientRadius="45"
                android:startColor="${GLOW}"
                android:endColor="${colors.ground}" />
        </aapt:attr>
    </path>
</vector>
`;

const vectors = {
  [`${ANDROID}/drawable/ic_launcher_background.xml`]: glowVector,
  [`${ANDROID}/drawable/ic_launcher_foreground.xml`]: markVector(54, 108),
  [`${ANDROID}/drawable/launch_mark.xml`]: markVector(LAUNCH_MARK_POINTS, 288),
};

const pictures = [
  { path: 'assets/images/star.png', pixels: 120, drawing: star() },
  // Fully opaque, so Chromium writes no alpha channel, which the App Store would refuse.
  {
    path: `${IOS}/AppIcon.appiconset/AppIcon.png`,
    pixels: 1024,
    drawing: icon(0),
  },
  ...[2, 3].map(scale => ({
    path: `${IOS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    pixels: LAUNCH_MARK_POINTS * scale,
    drawing: mark(1),
  })),
  // Android 7 has no adaptive icons.
  ...Object.entries(LAUNCHER_PIXELS).map(([density, pixels]) => ({
    path: `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    pixels,
    drawing: icon(CENTRE),
  })),
];

async function makeIcons() {
  for (const [path, xml] of Object.entries(vectors)) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, xml);
  }

  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage();
    for (const { path, pixels, drawing } of pictures) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(
        `<body style="margin: 0"><svg viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">${drawing}</svg></body>`,
      );
      await page.screenshot({ path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

makeIcons();
